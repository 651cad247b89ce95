// The words of the admin build.

const en = {
  title: 'Moderation',
  flags: 'Flags',
  log: 'Log',
  more: 'Show more',
  confirm: 'Confirm',
  signOut: 'Sign out',
  signIn: {
    title: 'Spanlight moderation',
    text: 'We will mail you a code to sign in with.',
    sent: 'If {{email}} belongs to a moderator, a code is on its way.',
    email: 'E-mail address',
    code: 'Code',
    send: 'Send a code',
    go: 'Sign in',
    again: 'Get a new code',
    badEmail: 'Enter an address such as name@example.com.',
    badCode: 'The code has {{n}} digits.',
    wrongCode: 'That code is wrong or has expired.',
  },
  views: { open: 'Open', suspended: 'Suspended', closed: 'Dismissed' },
  empty: {
    title: 'Nothing here',
    open: 'New flags appear here by themselves.',
    suspended: 'Nobody is suspended.',
    closed: 'Flags that you dismiss are kept here.',
    log: 'Every action on a flag is recorded here.',
  },
  reasons: {
    rejected: 'Contradicted the feed',
    against_feed: 'Drivers agree against the feed',
    same_pair: 'Same pair keeps confirming',
  },
  fates: {
    pending: 'Pending',
    confirmed: 'Confirmed',
    expired: 'Expired',
    rejected: 'Rejected',
    voided: 'Report voided',
  },
  strikes: { active: 'Strike', served: 'Strike served', void: 'Strike voided' },
  states: { up: 'Up', down: 'Down', none: 'Nothing' },
  driverSaid: 'Driver, {{time}}',
  feedSaid: 'Feed at that time',
  record:
    'Reporter {{alias}} · Reports: {{reports}} · Confirmed: {{confirmed}} · Rejected: {{rejected}} · Strikes: {{strikes}}',
  deleted: 'The reporter has deleted their account.',
  suspendedUntil: 'Suspended until {{time}}',
  actions: {
    dismiss: 'Dismiss',
    void_report: 'Void report',
    void_strike: 'Void strike',
    suspend: 'Suspend',
    reinstate: 'Reinstate',
  },
  warnings: {
    suspend: 'They cannot report for 7 days, and we tell them so by e-mail.',
    void_report:
      'The report stops counting, and any status that it set is undone. This is final.',
  },
};

const es: typeof en = {
  title: 'Moderación',
  flags: 'Casos',
  log: 'Registro',
  more: 'Mostrar más',
  confirm: 'Confirmar',
  signOut: 'Cerrar sesión',
  signIn: {
    title: 'Moderación de Spanlight',
    text: 'Te enviaremos un código por correo para entrar.',
    sent: 'Si {{email}} es de un moderador, el código ya va en camino.',
    email: 'Correo electrónico',
    code: 'Código',
    send: 'Enviar un código',
    go: 'Entrar',
    again: 'Pedir otro código',
    badEmail: 'Escribe una dirección como nombre@example.com.',
    badCode: 'El código tiene {{n}} dígitos.',
    wrongCode: 'El código es incorrecto o ya venció.',
  },
  views: { open: 'Abiertos', suspended: 'Suspendidos', closed: 'Cerrados' },
  empty: {
    title: 'No hay nada',
    open: 'Los casos nuevos aparecen aquí solos.',
    suspended: 'Nadie está suspendido.',
    closed: 'Aquí quedan los casos que cierres.',
    log: 'Aquí queda cada acción sobre un caso.',
  },
  reasons: {
    rejected: 'Contradijo la fuente oficial',
    against_feed: 'Varios contradicen la fuente',
    same_pair: 'La misma pareja se confirma',
  },
  fates: {
    pending: 'Pendiente',
    confirmed: 'Confirmado',
    expired: 'Vencido',
    rejected: 'Rechazado',
    voided: 'Reporte anulado',
  },
  strikes: { active: 'Falta', served: 'Falta cumplida', void: 'Falta anulada' },
  states: { up: 'Arriba', down: 'Abajo', none: 'Nada' },
  driverSaid: 'Conductor, {{time}}',
  feedSaid: 'Fuente oficial a esa hora',
  record:
    'Usuario {{alias}} · Reportes: {{reports}} · Confirmados: {{confirmed}} · Rechazados: {{rejected}} · Faltas: {{strikes}}',
  deleted: 'Quien reportó eliminó su cuenta.',
  suspendedUntil: 'Suspendido hasta el {{time}}',
  actions: {
    dismiss: 'Cerrar caso',
    void_report: 'Anular reporte',
    void_strike: 'Anular falta',
    suspend: 'Suspender',
    reinstate: 'Readmitir',
  },
  warnings: {
    suspend: 'No podrá reportar durante 7 días, y se lo diremos por correo.',
    void_report:
      'El reporte deja de contar y se deshace el estado que fijó. Es definitivo.',
  },
};

export const ADMIN_WORDS = { en: { admin: en }, es: { admin: es } };
