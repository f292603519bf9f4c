export const passwordChange = {
  title: 'Alterar senha',
  intro:
    'Isso desconecta seus outros aparelhos. Eles mantêm os diários e voltam a sincronizar quando você entrar neles de novo.',
  current: 'Senha atual',
  new: 'Nova senha',
  currentIsWrong: 'A senha atual está incorreta.',
  done: 'Senha alterada',
};

export const links = {
  title: 'Links de relatórios',
  intro: 'Quem tiver um destes links pode baixar o relatório até que o link expire ou você o desative.',
  until: 'Criado: {{made}}. Funciona até {{when}}',
  madeElsewhere: 'O endereço está no aparelho que criou o link.',
  none: 'Nenhum link de relatório',
  noneBody: 'Crie um em Relatórios, com “Gerar link”. Ele aparece aqui enquanto funcionar.',
  openReports: 'Abrir Relatórios',
  withdraw: 'Desativar',
  withdrawNamed: 'Desativar {{name}}',
  question: 'Desativar este link?',
  questionBody: 'O link para {{name}} para de funcionar na hora. Quem já baixou uma cópia continua com ela.',
  done: 'Link desativado',
  whereToWithdraw: 'Você pode desativá-lo em Configurações, Sincronização, Links de relatórios.',
};
