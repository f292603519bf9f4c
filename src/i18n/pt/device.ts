export const device = {
  lock: {
    enter: 'Digite seu código',
    asks: {
      current: 'Digite seu código atual',
      new: 'Escolha um código de 4 dígitos',
      again: 'Digite mais uma vez',
    },
    digitsEntered: 'Dígitos inseridos: {{entered}} de {{length}}',
    erase: 'Apagar último dígito',
    wrong_one: 'Código incorreto. Resta {{count}} tentativa.',
    wrong_other: 'Código incorreto. Restam {{count}} tentativas.',
    tooManyTries: 'Muitas tentativas incorretas.',
    wait_one: 'Tente de novo em {{count}} segundo.',
    wait_other: 'Tente de novo em {{count}} segundos.',
    differed: 'Os dois códigos são diferentes. Escolha de novo.',
    toggle: 'Pedir um código',
    toggleHint: 'Ao abrir o app e depois de um minuto fora dele.',
    change: 'Alterar código',
    saved: 'Código salvo',
    removed: 'Código removido',
    useBiometrics: 'Desbloquear com digital ou rosto',
    biometricsHint: 'Qualquer pessoa com digital ou rosto cadastrado neste celular pode desbloquear.',
    biometricsPrompt: 'Desbloquear o Glucose Log',
    biometricsOn: 'O desbloqueio com digital ou rosto está ativado',
    biometricsFailed: 'Nenhuma digital ou rosto foi reconhecido, por isso a opção continua desativada.',
    limits:
      'Um código esquecido não pode ser recuperado, então mantenha um backup ou use a sincronização. O bloqueio não oculta os lembretes, o app do relógio nem os arquivos exportados.',
    forgot: 'Esqueceu o código?',
    forgotOnPhone:
      'Reinstalar o app remove o código e apaga as medições deste celular. Só volta o que você sincronizou ou salvou em backup.',
    forgotInBrowser:
      'Limpar os dados deste site no navegador remove o código e apaga as medições guardadas aqui. Só volta o que você sincronizou ou salvou em backup.',
  },
  health: {
    name: { ios: 'Saúde da Apple', android: 'Conexão Saúde' },
    missing: {
      title: 'Nenhum app de saúde aqui',
      body: 'É preciso ter o app Saúde da Apple no iPhone, ou o app Conexão Saúde atualizado no Android. Você ainda pode trazer medições com Importar CSV.',
    },
    owner: 'De quem são os dados do app de saúde?',
    ownerHint: 'Eles são de uma só pessoa, por isso só as medições desse perfil são enviadas ou recebidas.',
    write: 'Gravar no app {{store}}',
    writeHint: 'A glicemia e o peso que você salvar de agora em diante. Edições e exclusões também são aplicadas lá.',
    read: 'Ler do app {{store}}',
    readHint: 'Permite importar glicemia e peso de outros apps e glicosímetros.',
    denied: {
      write:
        'O app {{store}} não permite que o Glucose Log grave a glicemia, por isso a gravação está desativada. Suas medições estão seguras aqui.',
      read: 'O app {{store}} não permite que o Glucose Log leia a glicemia, por isso a leitura está desativada.',
    },
    howToAllow: {
      ios: 'Para permitir, abra o app Saúde, toque na sua foto, depois em Apps e em Glucose Log.',
      android: 'Para permitir, abra o app Conexão Saúde, toque em Permissões do app e depois em Glucose Log.',
    },
    openSettings: 'Abrir {{store}}',
    writeFailed: 'Salvo no seu diário, mas ainda não no app {{store}}. Haverá uma nova tentativa.',
    waiting_one: '{{shown}} alteração ainda não chegou ao app {{store}}. Ela está segura no seu diário.',
    waiting_other: '{{shown}} alterações ainda não chegaram ao app {{store}}. Elas estão seguras no seu diário.',
    import: 'Importar do {{store}}',
    importFailed:
      'A importação parou antes do fim. O que já veio foi mantido, e a próxima importação continua de onde esta parou.',
    counts: {
      summary: 'Importados: {{imported}}, ignorados: {{skipped}}.',
      known: 'Já no diário: {{shown}}.',
      invalid: 'Fora dos limites aceitos ou com data no futuro: {{shown}}.',
      weights: 'Pesos entre os importados: {{shown}}.',
    },
    maybeHidden:
      'O app Saúde da Apple não avisa aos apps quando a leitura é negada. Confira isso se você esperava mais dados.',
  },
  quickActions: { add: 'Nova medição', charts: 'Gráficos' },
  watch: {
    begin: 'Abra o Glucose Log no iPhone para começar.',
    waiting: 'Aguardando o iPhone',
    notSaved: 'Não foi salva',
    refused: {
      invalid: 'O celular não pôde aceitar este valor.',
      future: 'O horário da medição está à frente do horário do celular.',
      needsAmount: 'Abra o Glucose Log no celular para informar a quantidade.',
      noProfile: 'O perfil desta medição não está mais no celular.',
    },
  },
};
