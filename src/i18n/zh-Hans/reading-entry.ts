export const readingEntry = {
  saveAndNext: '保存并记下一条',
  done: '完成',
  skip: '跳过',
  useTime: '是 {{time}} 测的吗？',
  switchUnit: '切换单位为 {{unit}}',
  dayBefore: '前一天',
  dayAfter: '后一天',
  when: '{{date}} {{time}}',
  whole: '{{value}}，{{period}}，{{date}} {{time}}',
  onDate: '{{value}}（{{date}}）',
  savedFor: '已为{{name}}保存 {{value}}',
  offScale: '血糖仪显示 {{word}}',
  twin: {
    title: '记录本中已有',
    body: '已有这条记录：{{reading}}。这是另一次测量吗？',
    confirm: '两条都保存',
    cancel: '不保存',
  },
  problem: {
    lowOrOtherUnit:
      '请输入 {{min}} 至 {{max}} {{unit}} 之间的数值。低于此范围时，血糖仪会显示 LO。如果您的血糖仪使用 {{otherUnit}}，请切换单位。',
    otherUnit: '请输入 {{min}} 至 {{max}} {{unit}} 之间的数值。此数值的单位像是 {{otherUnit}}。',
    futureDate: '这个日期还没到。',
  },
};
