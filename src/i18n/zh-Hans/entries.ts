export const entries = {
  add: '其他',
  addSpoken: '其他：添加体重、糖化血红蛋白或备注',
  addTitle: '新记录',
  editTitle: '编辑记录',
  weight: '体重 {{value}}',
  a1c: '糖化血红蛋白 {{value}}',
  note: '备注',
  a1cIn: { percent: '{{value}}%', mmolMol: '{{value}} mmol/mol' },
  a1cInBoth: '{{typed}}（{{other}}）',
  field: {
    weight: '体重（{{unit}}）',
    a1c: '糖化血红蛋白化验值（{{unit}}）',
    a1cUnit: '糖化血红蛋白单位',
    note: '备注',
  },
  saved: '已保存：{{entry}}',
  savedFor: '已为{{name}}保存：{{entry}}',
  deleted: '已删除：{{entry}}，{{date}}',
  problem: {
    empty: '请输入体重、糖化血红蛋白或备注。',
    otherUnit: '请输入 {{min}} 至 {{max}} {{unit}} 之间的数值。如果化验单用的是 {{otherUnit}}，请选择该单位。',
  },
};
