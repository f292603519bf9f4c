export const browser = {
  update: {
    ready: 'Há uma nova versão. Atualizar agora',
    needed: 'A sincronização precisa da nova versão do Glucose Log. Seu diário fica como está.',
    apply: 'Atualizar agora',
  },
  erasure: {
    line: 'Este navegador pode apagar suas medições. Proteja-as',
    title: 'Proteja suas medições',
    body: 'O navegador pode apagá-las quando falta espaço ou depois de uma semana sem acesso.',
    install: 'Instalar o app',
    signIn: 'Entrar e sincronizar',
    backUp: 'Salvar um backup',
    decline: 'Este mês não',
    close: 'Fechar',
  },
  appleInstall: {
    title: 'Instalar o app',
    intro: 'O app instalado começa vazio, então leve seu diário para ele.',
    save: '1. Salve um backup e guarde-o no app Arquivos.',
    add: '2. No menu Compartilhar do navegador, escolha Adicionar à Tela de Início (no Mac, Adicionar ao Dock).',
    restore: '3. Abra o novo app e escolha Restaurar de um arquivo. Daí em diante, registre suas medições nele.',
    arrived:
      'Tinha um diário no navegador? Este app não consegue vê-lo. No navegador, vá em Mais, Configurações, Backup e restauração e faça o backup em arquivo. Depois restaure esse arquivo abaixo, ou entre na conta se você usa a sincronização.',
  },
  pdf: {
    title: 'O navegador cria o PDF pela impressão',
    email: 'Na janela de impressão, escolha “Salvar como PDF”. Depois anexe o arquivo a um e-mail.',
    share: 'Na janela de impressão, escolha “Salvar como PDF”. Depois compartilhe o arquivo.',
    print: 'Abrir janela de impressão',
    asHtml: 'Enviar como página web',
  },
  remindersNeedPage: 'No navegador, os lembretes só tocam enquanto esta página está aberta.',
};
