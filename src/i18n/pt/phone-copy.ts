export const phoneCopy = {
  title: 'Troca de celular',
  about: 'O diário vai junto com o backup do próprio celular, ou na transferência para um celular do mesmo tipo.',
  failed: 'Não foi possível atualizar a cópia. Libere espaço neste celular.',
  tooLarge: 'O diário passa dos 25 MB que o backup do Android guarda. Faça o backup na sua conta ou em um arquivo.',
  arrived: {
    title: 'Seu diário veio com você',
    about: 'O diário de {{names}} veio com o backup deste celular. Data da cópia: {{when}}.',
    restore: 'Restaurar este diário',
    done: 'Diário restaurado. Se você usava código, sincronização ou app de saúde, ative-os de novo em Configurações.',
    unreadable:
      'Um diário veio com o backup deste celular, mas não foi possível lê-lo. O celular antigo pode gerar um arquivo de backup.',
    erase: 'Apagar esta cópia',
    eraseTitle: 'Apagar esta cópia?',
    eraseBody: 'Ela não poderá ser restaurada depois. O diário que você usa neste celular fica como está.',
  },
};
