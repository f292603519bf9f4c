export const phoneCopy = {
  title: '换新手机',
  about: '手机自身备份时，或向同类系统的手机迁移数据时，会一并带上记录本。',
  failed: '无法更新副本。请清理此手机的存储空间。',
  tooLarge: '记录本已超过 Android 备份的 25 MB 上限。请备份到账号或文件。',
  arrived: {
    title: '您的记录本已迁移过来',
    about: '{{names}}的记录本（截至 {{when}}）已随手机备份迁移过来。',
    restore: '恢复此记录本',
    done: '记录本已恢复。如果您之前用过密码锁、同步或健康应用，请在“设置”中重新开启。',
    unreadable: '手机备份中带有一个记录本，但无法读取。您可以在旧手机上生成备份文件。',
    erase: '删除此副本',
    eraseTitle: '删除此副本？',
    eraseBody: '删除后无法恢复。您在此手机上正在使用的记录本不受影响。',
  },
};
