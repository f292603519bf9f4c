import { links, passwordChange } from './account-access';
import { safekeeping } from './safekeeping';

const SERVER_FAULT = 'El servidor tuvo un problema. Inténtelo más tarde.';
const NOT_OUR_SERVER = 'Esa dirección no respondió como un servidor de Glucose Log. Revise la dirección y su conexión.';

export const account = {
  title: 'Cuenta',
  email: 'Correo electrónico',
  password: 'Contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  server: 'Dirección del servidor',
  signOut: 'Cerrar sesión',
  drugSuggestions: 'Nombres sugeridos',
  passwordChange,
  links,
  safekeeping,
  signIn: {
    title: 'Iniciar sesión',
    intro: 'Con una cuenta, su diario es el mismo en todos sus dispositivos. La app funciona por completo sin ella.',
    existing: { choice: 'Tengo cuenta', submit: 'Iniciar sesión' },
    new: { choice: 'Cuenta nueva', submit: 'Crear cuenta' },
    passwordHint: 'Al menos {{min}} caracteres. Guárdela bien: solo quien administra el servidor puede restablecerla.',
    serverHint: 'Donde está su servidor de Glucose Log, por ejemplo diario.example.org.',
    fetching: 'Descargando su diario',
    fetchingBody: 'Sus perfiles y mediciones están en camino.',
    done: 'Sesión iniciada',
    doneEmpty: 'Sesión iniciada. Esta cuenta aún no tiene ningún perfil.',
  },
  adoption: {
    title: '¿Agregar este diario a la cuenta?',
    body: 'Este dispositivo contiene {{counts}}. Agregar estos datos a {{email}} no elimina nada de esa cuenta.',
    owner: 'El diario pertenece a otra cuenta, {{email}}.',
    add: 'Agregar a esta cuenta',
    replaceHint: 'O haga que reemplace el diario de la cuenta, en todos sus dispositivos.',
    replace: 'Reemplazar el de la cuenta',
  },
  removal: {
    open: 'Quitar de este dispositivo',
    title: '¿Quitar el diario de este dispositivo?',
    owned:
      'No se elimina nada de {{email}}. El diario se recupera al volver a iniciar sesión, salvo que esa cuenta se haya eliminado.',
    unowned:
      'Este diario no está en ninguna cuenta. Sin una copia de seguridad se perderá, junto con las copias de los diarios reemplazados.',
    unsent_one: '{{shown}} cambio no ha llegado a la cuenta y se perdería.',
    unsent_other: '{{shown}} cambios no han llegado a la cuenta y se perderían.',
    signIn: 'Iniciar sesión y sincronizar',
    confirm: 'Quitar',
    discard: 'Descartar y quitar',
  },
  problem: {
    email: 'Escriba un correo electrónico, como nombre@example.org.',
    noPassword: 'Escriba una contraseña.',
    shortPassword: 'Use al menos {{min}} caracteres.',
    server: 'Escriba la dirección del servidor, como diario.example.org.',
    plainHttp: 'Use una dirección https://. Con http://, otras personas podrían leer su contraseña y sus mediciones.',
  },
  deletion: {
    open: 'Eliminar cuenta',
    title: '¿Eliminar su cuenta?',
    body: 'Sus registros sincronizados, su copia de seguridad y sus enlaces a informes se borrarán del servidor para siempre. El diario de cada dispositivo se conserva.',
    confirm: 'Eliminar para siempre',
    done: 'Cuenta eliminada',
  },
  sync: {
    title: 'Sincronización',
    status: 'Estado',
    off: 'Sincronización desactivada',
    idle: 'Al día',
    syncing: 'Sincronizando…',
    slow: 'Esperando al servidor',
    error: 'Sin sincronizar',
    lastAt: 'Última sincronización: {{when}}',
    keptHere: 'Sus cambios se guardan en este dispositivo hasta que el servidor los reciba.',
    now: 'Sincronizar ahora',
  },
  failure: {
    unreachable: 'No se pudo conectar con el servidor. Revise su conexión.',
    notOurServer: NOT_OUR_SERVER,
    notFound: NOT_OUR_SERVER,
    serverFault: SERVER_FAULT,
    appOutdated:
      'El servidor es más reciente que esta app. Actualice la app para sincronizar. Sus cambios esperan en este dispositivo.',
    serverOutdated:
      'El servidor es más antiguo que esta app. Pida a quien lo administra que lo actualice. Sus cambios esperan en este dispositivo.',
    unknownMark: SERVER_FAULT,
    badRequest: 'El servidor no aceptó la solicitud. Puede que haya que actualizar la app o el servidor.',
    signedOut:
      'Se cerró su sesión. Su diario está a salvo en este dispositivo; vuelva a iniciar sesión para mantenerlo sincronizado.',
    wrongCredentials: 'El correo electrónico o la contraseña son incorrectos.',
    wrongPassword: 'Esa contraseña es incorrecta.',
    signUpClosed: 'Este servidor no admite cuentas nuevas.',
    emailTaken: 'Este correo electrónico ya tiene una cuenta. Elija “Tengo cuenta”.',
    tooManyAttempts: 'Demasiados intentos. Espere 15 minutos y vuelva a intentarlo.',
    tooManyLinks:
      'Esta cuenta tiene demasiados enlaces a informes. Anule uno en Ajustes, Sincronización, Enlaces a informes.',
    profileDeleted: 'Este perfil se eliminó en otro dispositivo, así que no puede tener un enlace.',
    accountFull:
      'El espacio de su cuenta está lleno, así que los datos nuevos se quedan en este dispositivo. Anule enlaces a informes o pida más espacio a quien administra el servidor.',
    diskFull: 'El disco del servidor está lleno y no se pudo guardar. Avise a quien administra el servidor.',
    tooLarge: 'Esto es más de lo que el servidor acepta de una vez.',
    noBackup: 'Esta cuenta aún no tiene una copia de seguridad.',
    newerBackup: 'Hay que actualizar el servidor para que pueda guardar copias de seguridad de esta versión de la app.',
  },
  link: {
    create: 'Crear enlace',
    title: 'Su enlace está listo',
    body: 'Cualquier persona que tenga este enlace puede descargar el informe durante {{days}} días.',
    share: 'Compartir enlace',
    copied: 'Enlace copiado',
  },
  backup: {
    title: 'Copia de seguridad y restauración',
    intro: 'Una copia de seguridad contiene todos los perfiles, con todo lo registrado en cada uno.',
    account: {
      title: 'Su cuenta',
      about: 'El servidor guarda su última copia de seguridad, aparte de lo que sincroniza.',
      backUp: 'Guardar en la cuenta',
      restore: 'Restaurar de la cuenta',
      done: 'Copia de seguridad guardada en su cuenta',
    },
    file: {
      title: 'Archivo o nube',
      about:
        'Guarde un archivo donde prefiera, por ejemplo en la nube. Cualquier persona que tenga el archivo puede leerlo.',
      backUp: 'Guardar en un archivo',
      restore: 'Restaurar de un archivo',
      done: 'Copia de seguridad descargada',
    },
    icloud: {
      title: 'iCloud',
      about: 'Guarda su última copia de seguridad en iCloud, para cualquier dispositivo con la misma cuenta de Apple.',
      backUp: 'Guardar en iCloud',
      restore: 'Restaurar de iCloud',
      done: 'Copia de seguridad guardada. iCloud la subirá cuando pueda.',
    },
    android: {
      title: 'Copia de seguridad de Android',
      about:
        'Pasa a un teléfono nuevo o a una instalación nueva con la copia de seguridad de este teléfono, si está activada.',
      backUp: 'Guardar en Android',
      restore: 'Restaurar de Android',
      done: 'Copia guardada. Android la subirá con su próxima copia de seguridad.',
    },
    failure: {
      notABackup:
        'Esto no es una copia de seguridad de Glucose Log, así que no se cambió nada. Para un archivo CSV, use Importar CSV.',
      cutOff: 'Esta copia de seguridad está incompleta, quizá por una descarga interrumpida. No se cambió nada.',
      damaged: 'Esta copia de seguridad contiene registros no válidos. No se cambió nada.',
      newerVersion:
        'Esta copia de seguridad se hizo con una versión más reciente de la app. Actualice la app para restaurarla.',
      tooLarge: 'Una copia de seguridad puede ocupar 150 MB como máximo, unas 400 mil mediciones. No se cambió nada.',
      overQuota:
        'Este diario supera los 25 MB que admite la copia de seguridad de Android. Guarde la copia en su cuenta o en un archivo.',
      notFound: 'No se encontró ninguna copia de seguridad allí.',
      cloudOff: 'iCloud Drive está desactivado. Actívelo en la app Configuración (o Ajustes) y vuelva a intentarlo.',
      cloudPending: 'La copia de seguridad aún se está descargando de iCloud. Inténtelo de nuevo en un momento.',
      stillFetching:
        'Parte de su diario aún no ha llegado a este dispositivo. Deje que se sincronice y luego haga la copia de seguridad.',
      cloudUnseen:
        'iCloud aún no muestra ninguna copia de seguridad. En un teléfono nuevo puede tardar en aparecer, así que inténtelo más tarde.',
      notCaughtUp:
        'No se restauró nada, porque no se pudo sincronizar antes el diario. Inténtelo de nuevo cuando tenga conexión, o cierre sesión para restaurar solo en este dispositivo.',
    },
  },
  restore: {
    title: '¿Reemplazar su diario?',
    holds: 'Esta copia de seguridad ({{when}}) contiene {{counts}}.',
    count: {
      profiles_one: '{{shown}} perfil',
      profiles_other: '{{shown}} perfiles',
      readings_one: '{{shown}} medición',
      readings_other: '{{shown}} mediciones',
      pills_one: '{{shown}} medicamento',
      pills_other: '{{shown}} medicamentos',
      pillChanges_one: '{{shown}} cambio en un medicamento',
      pillChanges_other: '{{shown}} cambios en medicamentos',
      reminders_one: '{{shown}} recordatorio',
      reminders_other: '{{shown}} recordatorios',
      doses_one: '{{shown}} dosis',
      doses_other: '{{shown}} dosis',
      entries_one: '{{shown}} anotación',
      entries_other: '{{shown}} anotaciones',
      imports_one: '{{shown}} importación',
      imports_other: '{{shown}} importaciones',
    },
    here: 'Reemplazará todos los perfiles y registros de este dispositivo.',
    everywhere:
      'La sincronización está activada, así que reemplazará todos los perfiles y registros de su cuenta y de todos sus dispositivos.',
    copyKept: 'En este dispositivo se guarda una copia de lo que se reemplaza.',
    confirm: 'Reemplazar',
    firstTitle: '¿Restaurar esta copia de seguridad?',
    firstConfirm: 'Restaurar',
    done: 'Copia de seguridad restaurada',
  },
};
