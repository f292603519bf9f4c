export const safekeeping = {
  deletions: {
    title: '也从您的账号中删除？',
    body: '未同步期间，您在此设备上删除了 {{counts}}。{{email}} 中尚未删除任何内容。',
    keep: '保留并恢复这些内容',
    send: '在所有设备上删除',
  },
  signOut: {
    title: '退出登录？',
    body: '同步将停止。如果这是借用或共用的设备，请同时移除记录本，您的账号中仍会保留它。',
    keep: '退出，记录本留在此设备',
    signedInAs: '当前账号：{{email}}',
  },
  notice: {
    dismiss: '知道了',
    damage: '此设备上的记录本有部分内容损坏，可通过同步或备份找回。请检查您的单位、目标范围和提醒。',
    profileBack:
      '档案“{{name}}”已在一台设备上删除，但另一台设备仍在使用，因此该档案连同在那台设备上所做的改动已恢复。其余内容仍保持删除状态。',
    keptFromDeletion_other: '有 {{shown}} 条记录在一台设备上被删除、在另一台设备上被修改，现已保留。',
    mergedBack_other: '有 {{shown}} 条记录已从您的账号中删除，但此设备上仍有，现已保留。',
    unsentBack_other: '已恢复暂存在此设备上的 {{shown}} 项更改。',
    editReplaced: '您对{{name}}的一条血糖记录所做的修改，已被另一台设备上较晚的修改取代。您的修改是：{{reading}}',
  },
  line: {
    error: '未同步。您的更改已保存在此设备上。',
    slow: '正在等待服务器。您的更改已保存在此设备上。',
    expired: '已退出登录，同步已停止。请重新登录。',
  },
  overwrite: {
    title: '替换现有的备份？',
    body: '现有备份（{{when}}）包含 {{old}}。\n\n新备份包含 {{fresh}}。只会保留最新的一份。',
    confirm: '替换备份',
    unseen: {
      title: '这是您第一次备份到 iCloud 吗？',
      body: 'iCloud 中暂未显示备份，但在新手机上，备份可能要过一会儿才会出现。如果已有备份，它将被这份包含 {{fresh}}的新备份替换。',
      confirm: '立即备份',
    },
  },
  cancelled: '已取消',
  copies: {
    title: '被替换的记录本',
    about: '每次替换记录本时，都会在此设备上保留一份副本，直到您将它删除。',
    madeAt: '替换于 {{when}}',
    unsentAt: '截至 {{when}} 未发送的更改',
    waiting: '此设备上保留着从未同步到您账号的更改。',
    review: '查看',
    add: '添加到记录本',
    bringBack: '恢复',
    erase: '删除',
    eraseTitle: '删除此副本？',
    eraseBody: '此副本（{{when}}）包含 {{counts}}。删除后无法恢复。',
    eraseConfirm: '永久删除',
  },
};
