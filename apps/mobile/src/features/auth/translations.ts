import * as account from './account/translations';
import * as activation from './activation/translations';

export const en = {
  account: account.en,
  activation: activation.en,
  tagline: 'People, attendance and payroll',
  email: 'E-mail',
  noEmail: 'No e-mail?',
  loginName: 'E-mail, phone or username',
  username: 'Phone or username',
  usernameHint: 'You will type this to sign in.',
  password: 'Password',
  passwordHint: 'Your password needs at least {{minimum}} characters.',
  displayName: 'Your name',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'To sign in again as {{loginName}} you need your password and a connection.',
  unreachable: "Can't sign in, retry",
  forgotPassword: 'Forgot my password',
  haveCode: 'I have a code',
  sendCode: 'Send code',
  signUp: {
    title: 'Create account',
    hint: 'We will e-mail you a code to confirm your address.',
    noEmailHint: 'Employees get an activation code from HR.',
  },
  passwordReset: {
    title: 'Reset password',
    hint: 'If the address has an account, we will e-mail it a code.',
    noEmailHint:
      'If you sign in with a phone number or username, ask HR for a new activation code. With it you choose a new password, and keep your payslips and attendance.',
    newPassword: 'New password',
    signsOutOthers: 'Your other devices will be signed out.',
  },
  invitation: {
    accept: 'Accept invitation',
    hasAccount: 'You already have an account. Enter its password.',
  },
  code: {
    title: 'Enter your code',
    label: 'Code',
    hint: 'HR gave you the code, or it is in your e-mail. You can also open its link, or scan its QR with the camera.',
    sentTo: 'Check the inbox of {{email}}.',
    continue: 'Continue',
  },
  lock: {
    title: 'Locked',
    prompt: 'Unlock Workforce',
    unlock: 'Unlock',
    passwordHint: 'This phone has no screen lock, so your account password unlocks the app.',
    attemptsLeft_one: 'Not recognized. One more failed attempt signs you out.',
    attemptsLeft_other: 'Not recognized. You have {{count}} attempts left.',
  },
  errors: {
    INVALID_CREDENTIALS: 'The e-mail, phone, username or password is incorrect.',
    WRONG_PASSWORD: 'This is not your password.',
    INVALID_USERNAME:
      'Enter a 10-digit phone number, or a name such as sofia.t: 3 to 30 characters, no spaces.',
    USERNAME_TAKEN:
      'Another account has this. If it is yours, sign in to it; if you cannot, choose another username.',
    LINK_UNCHANGED:
      'Your account already has this access. For a new password, create a new account.',
    INVALID_CODE: 'This code is wrong, used or expired. Check it, or ask for a new one.',
    ACCOUNT_ALREADY_LINKED: 'Your account already belongs to another employee of this company.',
  },
};

export const es: typeof en = {
  account: account.es,
  activation: activation.es,
  tagline: 'Personal, asistencia y nómina',
  email: 'Correo',
  noEmail: '¿No tienes correo?',
  loginName: 'Correo, teléfono o usuario',
  username: 'Teléfono o usuario',
  usernameHint: 'Con esto vas a iniciar sesión.',
  password: 'Contraseña',
  passwordHint: 'Tu contraseña necesita al menos {{minimum}} caracteres.',
  displayName: 'Tu nombre',
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Para volver a entrar como {{loginName}} necesitas tu contraseña y conexión.',
  unreachable: 'No se pudo iniciar sesión, reintenta',
  forgotPassword: 'Olvidé mi contraseña',
  haveCode: 'Tengo un código',
  sendCode: 'Enviar código',
  signUp: {
    title: 'Crear cuenta',
    hint: 'Te enviaremos un código para confirmar tu correo.',
    noEmailHint: 'Si eres empleado, pide a RH tu código de activación.',
  },
  passwordReset: {
    title: 'Restablecer contraseña',
    hint: 'Si el correo tiene una cuenta, le enviaremos un código.',
    noEmailHint:
      'Si entras con tu teléfono o usuario, pide a RH un nuevo código de activación. Con él eliges otra contraseña y conservas tus recibos y tu asistencia.',
    newPassword: 'Nueva contraseña',
    signsOutOthers: 'Se cerrará la sesión en tus otros dispositivos.',
  },
  invitation: {
    accept: 'Aceptar invitación',
    hasAccount: 'Ya tienes una cuenta. Escribe su contraseña.',
  },
  code: {
    title: 'Escribe tu código',
    label: 'Código',
    hint: 'Te lo dio RH o llegó a tu correo. También puedes abrir su enlace o escanear su QR con la cámara.',
    sentTo: 'Revisa el correo de {{email}}.',
    continue: 'Continuar',
  },
  lock: {
    title: 'App bloqueada',
    prompt: 'Desbloquea Workforce',
    unlock: 'Desbloquear',
    passwordHint:
      'Este teléfono no tiene bloqueo de pantalla; la app se abre con la contraseña de tu cuenta.',
    attemptsLeft_one: 'No se reconoció. Otro intento fallido cerrará tu sesión.',
    attemptsLeft_other: 'No se reconoció. Te quedan {{count}} intentos.',
  },
  errors: {
    INVALID_CREDENTIALS:
      'Los datos no coinciden. Revisa tu correo, teléfono o usuario, y tu contraseña.',
    WRONG_PASSWORD: 'Esa no es tu contraseña.',
    INVALID_USERNAME:
      'Escribe un teléfono de 10 dígitos o un nombre como sofia.t: de 3 a 30 caracteres, sin espacios.',
    USERNAME_TAKEN:
      'Ya lo usa otra cuenta. Si es tuya, entra con ella; si no puedes, elige otro usuario.',
    LINK_UNCHANGED:
      'Tu cuenta ya tiene este acceso. Para tener otra contraseña, crea una cuenta nueva.',
    INVALID_CODE: 'El código es incorrecto, ya se usó o venció. Revísalo o pide uno nuevo.',
    ACCOUNT_ALREADY_LINKED: 'Tu cuenta ya pertenece a otro empleado de esta empresa.',
  },
};
