export const en = {
  title: 'Activate your account',
  activate: 'Activate account',
  password: 'Choose a password',
  notYou: 'If this is not you, give the code back to HR.',
  replacesAccount:
    'This replaces your earlier account in this company. Your payslips and attendance stay.',
  haveAccount: 'I already have an account',
  signInFirst: 'Sign in to add the code to your account',
  linkTitle: 'Use your code',
  link: 'Add to my account',
  linkHint: 'You check in and see your payslips with this account. Its password does not change.',
  createAnother: 'Create a new account',
};

export const es: typeof en = {
  title: 'Activa tu cuenta',
  activate: 'Activar cuenta',
  password: 'Elige una contraseña',
  notYou: 'Si no eres tú, devuelve el código a RH.',
  replacesAccount:
    'Reemplaza tu cuenta anterior en esta empresa. Conservas tus recibos y tu asistencia.',
  haveAccount: 'Ya tengo una cuenta',
  signInFirst: 'Inicia sesión para agregar el código a tu cuenta',
  linkTitle: 'Usa tu código',
  link: 'Agregar a mi cuenta',
  linkHint: 'Con esta cuenta vas a checar y ver tus recibos. Tu contraseña no cambia.',
  createAnother: 'Crear una cuenta nueva',
};
