export const en = {
  title: 'My account',
  security: 'Sign-in and security',
  recoveryHint: 'If you forget your password, ask HR for a new activation code.',
  password: { title: 'Change password', current: 'Current password', changed: 'Password changed' },
  username: { title: 'Change username', changed: 'You now sign in as {{loginName}}' },
  otherDevices: {
    title: 'Sign out other devices',
    confirmTitle: 'Sign out other devices?',
    confirmMessage:
      'You stay signed in on this phone only. If someone else knows your password, change it too.',
    confirm: 'Sign them out',
    signedOut: 'Your other devices were signed out',
  },
  deletion: {
    title: 'Delete account',
    erased: 'What is deleted',
    erasedItems: 'Your account, your access to every company, and your data on this phone.',
    retained: 'What your employer keeps',
    retainedItems: 'Your employee record, documents, payslips and check-ins, and the audit log.',
    lastOwner:
      'You are the only owner of {{companyNames}}. First make someone else an owner, or remove the other users, in More → Users and roles.',
    onlyMember:
      'You are the only user of {{companyNames}}. Nobody will be able to open those records again, so export what you need first.',
    unsentCheckIns_one:
      '{{count}} check-in on this phone has not been sent. If you delete your account now, it is lost.',
    unsentCheckIns_other:
      '{{count}} check-ins on this phone have not been sent. If you delete your account now, they are lost.',
    passwordHint: 'Enter your password to continue.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'The account {{loginName}} will be deleted. This cannot be undone.',
    confirm: 'Delete permanently',
    deleted: 'Your account was deleted.',
  },
};

export const es: typeof en = {
  title: 'Mi cuenta',
  security: 'Acceso y seguridad',
  recoveryHint: 'Si olvidas tu contraseña, pide a RH un nuevo código de activación.',
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    changed: 'Se cambió tu contraseña',
  },
  username: { title: 'Cambiar usuario', changed: 'Ahora entras como {{loginName}}' },
  otherDevices: {
    title: 'Cerrar sesión en otros dispositivos',
    confirmTitle: '¿Cerrar las otras sesiones?',
    confirmMessage:
      'Tu sesión seguirá abierta solo en este teléfono. Si alguien más sabe tu contraseña, cámbiala también.',
    confirm: 'Cerrar sesiones',
    signedOut: 'Se cerró la sesión en tus otros dispositivos',
  },
  deletion: {
    title: 'Eliminar cuenta',
    erased: 'Lo que se elimina',
    erasedItems: 'Tu cuenta, tu acceso a todas las empresas y tus datos en este teléfono.',
    retained: 'Lo que conserva la empresa',
    retainedItems: 'Tu expediente, documentos, recibos y checadas, y la bitácora de cambios.',
    lastOwner:
      'Eres el único propietario de {{companyNames}}. Primero nombra a otro, o quita a los demás usuarios, en Más → Usuarios y roles.',
    onlyMember:
      'Eres el único usuario de {{companyNames}}. Nadie podrá volver a abrir esos registros; exporta antes lo que necesites.',
    unsentCheckIns_one:
      'Tienes {{count}} checada sin enviar en este teléfono. Si eliminas tu cuenta ahora, se pierde.',
    unsentCheckIns_other:
      'Tienes {{count}} checadas sin enviar en este teléfono. Si eliminas tu cuenta ahora, se pierden.',
    passwordHint: 'Escribe tu contraseña para continuar.',
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage: 'Se eliminará la cuenta {{loginName}}. No se puede deshacer.',
    confirm: 'Eliminar para siempre',
    deleted: 'Tu cuenta se eliminó.',
  },
};
