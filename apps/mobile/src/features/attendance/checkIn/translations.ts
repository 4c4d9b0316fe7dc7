export const en = {
  actions: { in: 'Check in', out: 'Check out' },
  shift: 'Shift: {{shift}}',
  nextShift: 'Next shift: {{shift}}',
  noShift: 'No shift scheduled. You can still check in.',
  onLeave: 'You are on approved leave today. Check in only if you come to work.',
  terminated:
    'Your employment here has ended, so you cannot check in. Your payslips and documents stay available.',
  noPlants: 'You can check in once your company adds a plant.',
  map: 'Map with the check-in area and your position',
  useLocation: 'Use my location',
  locating: 'Finding your position…',
  inside: 'You are at the plant, {{distance}} from its center.',
  outside: 'You are {{distance}} from the plant. Come within {{radius}}.',
  inaccurate:
    'You are about {{distance}} from the plant, but the signal is weak (±{{accuracy}}). Move to an open area.',
  notStored: 'Your phone could not save it. Free some space and try again.',
  receipt: {
    in: 'Checked in',
    out: 'Checked out',
    recorded: 'Received by your company',
    rollCall: 'Marked by {{name}} in the roll call',
    timeClock: 'Recorded by the time clock',
    rejected: 'Your supervisor rejected it: {{reason}}',
    pending_one: 'Saved on your phone. It is sent when there is a connection.',
    pending_other:
      '{{count}} records saved on your phone. They are sent when there is a connection.',
    inReview:
      'Your phone reported a simulated location. It counts once your supervisor accepts it.',
  },
  rejected: {
    in: 'Your check-in at {{plantName}} ({{instant}}) was not accepted. {{reason}} Tell your supervisor.',
    out: 'Your check-out at {{plantName}} ({{instant}}) was not accepted. {{reason}} Tell your supervisor.',
    dismiss: 'Dismiss',
  },
  errors: {
    OUTSIDE_GEOFENCE: 'You were {{distanceM}} m from your plant, and the limit is {{radiusM}} m.',
    LOW_ACCURACY: 'The signal was too weak (±{{accuracyM}} m).',
    CHECK_IN_EXPIRED: 'It is more than a year old.',
    CHECK_IN_BY_TERMINATED: 'You are no longer listed as an employee.',
  },
};

export const es: typeof en = {
  actions: { in: 'Checar entrada', out: 'Checar salida' },
  shift: 'Turno: {{shift}}',
  nextShift: 'Próximo turno: {{shift}}',
  noShift: 'Sin turno programado. Aun así puedes checar.',
  onLeave: 'Hoy tienes una ausencia aprobada. Checa solo si vienes a trabajar.',
  terminated:
    'Ya tienes baja en esta empresa y no puedes checar. Tus recibos y documentos siguen disponibles.',
  noPlants: 'Podrás checar cuando tu empresa agregue una planta.',
  map: 'Mapa con el área para checar y tu ubicación',
  useLocation: 'Usar mi ubicación',
  locating: 'Buscando tu ubicación…',
  inside: 'Estás en la planta, a {{distance}} del centro.',
  outside: 'Estás a {{distance}} de la planta. Acércate a {{radius}} o menos.',
  inaccurate:
    'Estás a unos {{distance}} de la planta, pero la señal es débil (±{{accuracy}}). Sal a un lugar abierto.',
  notStored: 'Tu teléfono no pudo guardarla. Libera espacio e intenta de nuevo.',
  receipt: {
    in: 'Entrada',
    out: 'Salida',
    recorded: 'Tu empresa ya la recibió',
    rollCall: 'La marcó {{name}} en el pase de lista',
    timeClock: 'La registró el reloj checador',
    rejected: 'Tu supervisor la rechazó: {{reason}}',
    pending_one: 'Guardada en tu teléfono. Se envía en cuanto haya conexión.',
    pending_other:
      '{{count}} checadas guardadas en tu teléfono. Se envían en cuanto haya conexión.',
    inReview: 'Tu teléfono reportó una ubicación simulada. Contará cuando tu supervisor la acepte.',
  },
  rejected: {
    in: 'No se aceptó tu entrada en {{plantName}} ({{instant}}). {{reason}} Avisa a tu supervisor.',
    out: 'No se aceptó tu salida en {{plantName}} ({{instant}}). {{reason}} Avisa a tu supervisor.',
    dismiss: 'Entendido',
  },
  errors: {
    OUTSIDE_GEOFENCE: 'Estabas a {{distanceM}} m de tu planta y el límite es de {{radiusM}} m.',
    LOW_ACCURACY: 'La señal era muy débil (±{{accuracyM}} m).',
    CHECK_IN_EXPIRED: 'Tiene más de un año.',
    CHECK_IN_BY_TERMINATED: 'Ya tienes baja en esta empresa.',
  },
};
