import { phoneCopy } from './phone-copy';

export const settings = {
  language: '语言',
  title: '设置',
  units: '{{name}}的单位和目标范围',
  target: {
    title: '目标范围',
    intro: '血糖低于下限显示为“偏低”，高于上限显示为“偏高”。请与医生商定目标范围。',
    limitLow: '下限（{{unit}}）',
    limitHigh: '上限（{{unit}}）',
    byMeal: {
      title: '分时段目标（选填）',
      intro: '在这里设置的范围会取代上方的范围。',
      beforeMeal: '单独设置餐前范围',
      afterMeal: '单独设置餐后范围',
      bedtime: '单独设置睡前范围',
    },
    problem: { missing: '请输入限值。', order: '上限必须高于下限。' },
  },
  device: '此设备',
  data: '您的数据',
  links: {
    reminders: '提醒',
    pills: '药物',
    lock: '密码锁',
    health: '健康应用',
    import: '导入 CSV',
    export: '导出 CSV',
    sync: '同步',
    backup: '备份与恢复',
    privacy: '隐私',
  },
  phoneCopy,
  disclaimer: 'Glucose Log 仅用于记录，不提供治疗建议。',
};
