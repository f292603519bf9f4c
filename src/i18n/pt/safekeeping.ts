export const safekeeping = {
  deletions: {
    title: 'Excluir também da sua conta?',
    body: 'Você excluiu {{counts}} neste aparelho enquanto ele não estava sincronizando. Nada foi excluído da conta {{email}} ainda.',
    keep: 'Manter e trazer de volta',
    send: 'Excluir em todos os aparelhos',
  },
  signOut: {
    title: 'Sair da conta?',
    body: 'A sincronização vai parar. Em um aparelho emprestado ou compartilhado, remova também o diário: ele continua na sua conta.',
    keep: 'Sair e manter o diário aqui',
    signedInAs: 'Conta em uso: {{email}}',
  },
  notice: {
    dismiss: 'Entendi',
    damage:
      'Parte do diário guardado neste aparelho foi danificada. A sincronização ou um backup pode recuperá-la. Confira suas unidades, alvos e lembretes.',
    profileBack:
      'O perfil {{name}} foi excluído em um aparelho, mas ainda estava em uso em outro, por isso voltou com o que foi feito lá. O restante continua excluído.',
    keptFromDeletion_one: 'Foi mantido {{shown}} registro que um aparelho tinha excluído e outro tinha alterado.',
    keptFromDeletion_other: 'Foram mantidos {{shown}} registros que um aparelho tinha excluído e outro tinha alterado.',
    mergedBack_one:
      'Foi mantido {{shown}} registro que tinha sido excluído da sua conta e ainda estava neste aparelho.',
    mergedBack_other:
      'Foram mantidos {{shown}} registros que tinham sido excluídos da sua conta e ainda estavam neste aparelho.',
    unsentBack_one: 'Foi recuperada {{shown}} alteração que aguardava neste aparelho.',
    unsentBack_other: 'Foram recuperadas {{shown}} alterações que aguardavam neste aparelho.',
    editReplaced:
      'Uma alteração mais recente, feita em outro aparelho, substituiu a sua em uma medição de {{name}}. A sua era: {{reading}}',
  },
  line: {
    error: 'Não sincronizado. Suas alterações estão guardadas neste aparelho.',
    slow: 'Aguardando o servidor. Suas alterações estão guardadas neste aparelho.',
    expired: 'Sessão encerrada, sem sincronização. Entre de novo.',
  },
  overwrite: {
    title: 'Substituir o backup existente?',
    body: 'O backup existente ({{when}}) contém {{old}}.\n\nO novo contém {{fresh}}. Só o mais recente é mantido.',
    confirm: 'Substituir o backup',
    unseen: {
      title: 'Este é seu primeiro backup no iCloud?',
      body: 'O iCloud ainda não mostra nenhum, mas em um celular novo ele pode demorar a aparecer. Se já houver um, ele será substituído por este, com {{fresh}}.',
      confirm: 'Fazer backup agora',
    },
  },
  cancelled: 'Cancelado',
  copies: {
    title: 'Diários substituídos',
    about: 'Sempre que um diário é substituído, uma cópia fica neste aparelho até você apagá-la.',
    madeAt: 'Substituído: {{when}}',
    unsentAt: 'Alterações não enviadas até {{when}}',
    waiting: 'Este aparelho guardou alterações que sua conta nunca recebeu.',
    review: 'Ver alterações',
    add: 'Adicionar ao diário',
    bringBack: 'Trazer de volta',
    erase: 'Apagar',
    eraseTitle: 'Apagar esta cópia?',
    eraseBody: 'Esta cópia ({{when}}) contém {{counts}}. Depois de apagada, não é possível recuperá-la.',
    eraseConfirm: 'Apagar para sempre',
  },
};
