export const passwordChange = {
  title: '修改密码',
  intro: '修改后，您的其他设备会退出登录。这些设备上的记录本会保留，重新登录后即可继续同步。',
  current: '当前密码',
  new: '新密码',
  currentIsWrong: '当前密码不正确。',
  done: '密码已修改',
};

export const links = {
  title: '报告链接',
  intro: '在链接过期或被您撤回之前，任何拿到链接的人都能下载对应的报告。',
  until: '创建于 {{made}}，有效期至 {{when}}',
  madeElsewhere: '链接地址保存在创建它的设备上。',
  none: '没有报告链接',
  noneBody: '可在“报告”中点按“获取链接”来创建。链接在有效期内会列在这里。',
  openReports: '打开“报告”',
  withdraw: '撤回',
  withdrawNamed: '撤回 {{name}}',
  question: '撤回此链接？',
  questionBody: '{{name}} 的链接将立即失效。别人已下载的副本仍会留在对方手中。',
  done: '链接已撤回',
  whereToWithdraw: '您可以在“设置”>“同步”>“报告链接”中撤回。',
};
