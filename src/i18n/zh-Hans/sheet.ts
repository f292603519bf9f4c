export const sheet = {
  title: '血糖表',
  open: '按日期和时段排列的血糖表',
  key: '血糖单位为 {{unit}}。▲ 偏高，▼ 偏低。点按格子可查看或添加血糖记录。',
  add: '记血糖：{{period}}，{{date}}',
  crowd: '{{average}}，为 {{readings}}的平均值：{{period}}，{{date}}',
  averageOf: '{{shown}} 次平均',
  averageShort: '平均',
  average: '{{period}}，平均值 {{average}}',
  columns: {
    title: '显示的列',
    label: '您在哪些时段测血糖？',
    hint: '其余时段的血糖记录显示在“其他”列。',
    none: '请至少选择一项。',
    automatic: '根据记录自动选择',
  },
};
