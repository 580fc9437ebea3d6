import { describeEvent, describeWalk, type NotificationTemplates } from './template';

export const spanishTemplates: NotificationTemplates = {
  'friend-request': (_, { actorName }) => ({
    title: 'Nueva solicitud de amistad',
    body: `${actorName} quiere agregarte a sus amigos.`,
  }),
  'friend-accepted': (_, { actorName }) => ({
    title: 'Tienes una nueva amistad',
    body: `${actorName} aceptó tu solicitud.`,
  }),
  'friend-out': ({ dogName }, { actorName }) => ({
    title: `${dogName} está de paseo`,
    body: `${actorName} está paseando cerca de ti.`,
  }),

  'direct-message': ({ text }, { actorName }) => ({ title: actorName, body: text }),
  'direct-photo': (_, { actorName }) => ({ title: actorName, body: 'Te envió una foto.' }),
  'group-message': ({ placeName, text }, { actorName }) => ({
    title: placeName ? `Paseo en ${placeName}` : 'Chat del paseo',
    body: `${actorName}: ${text}`,
  }),
  'group-photo': ({ placeName }, { actorName }) => ({
    title: placeName ? `Paseo en ${placeName}` : 'Chat del paseo',
    body: `${actorName} envió una foto.`,
  }),

  'walk-nearby': (walk, context) => ({
    title: `${context.actorName} planeó un paseo cerca de ti`,
    body: describeWalk(walk, context),
  }),
  'walk-invited': (walk, context) => ({
    title: `${context.actorName} te invitó a un paseo`,
    body: describeWalk(walk, context),
  }),
  'walk-joined': (walk, context) => ({
    title: `${context.actorName} se unió a tu paseo`,
    body: describeWalk(walk, context),
  }),
  'walk-edited': (walk, context) => ({
    title: `${context.actorName} actualizó el paseo`,
    body: describeWalk(walk, context),
  }),
  'walk-cancelled': (walk, context) => ({
    title: 'Paseo cancelado',
    body: describeWalk(walk, context),
  }),
  'walk-reminder': (walk, context) => ({
    title: 'Tu paseo empieza pronto',
    body: describeWalk(walk, context),
  }),
  'walk-removed': (walk, context) => ({
    title: `Ya no estás en el paseo con ${context.actorName}`,
    body: describeWalk(walk, context),
  }),
  'walk-guest-removed': (walk, context) => ({
    title: `${context.actorName} ya no está en tu paseo`,
    body: describeWalk(walk, context),
  }),
  'walk-blocked-guest': (walk, context) => ({
    title: 'Alguien a quien bloqueaste va a un paseo al que te uniste',
    body: describeWalk(walk, context),
  }),
  'walk-unannounced': (walk, context) => ({
    title: 'No avisamos de tu paseo a tus vecinos',
    body: `Llegaste al límite de hoy. El paseo está publicado y puedes invitar a tus amigos. ${describeWalk(walk, context)}`,
  }),

  'event-blocked-guest': (event, context) => ({
    title: 'Alguien a quien bloqueaste va a un evento al que te uniste',
    body: describeEvent(event, context),
  }),
  'event-joined': (event, context) => ({
    title: `${context.actorName} irá a tu evento`,
    body: describeEvent(event, context),
  }),
  'event-edited': (event, context) => ({
    title: `${context.actorName} actualizó el evento`,
    body: describeEvent(event, context),
  }),
  'event-cancelled': (event, context) => ({
    title: 'Evento cancelado',
    body: describeEvent(event, context),
  }),

  'lost-dog-nearby': ({ dogName, areaName }) => ({
    title: `${dogName} se perdió cerca de ti`,
    body: `Se le vio por última vez en ${areaName ?? 'tu zona'}. Ayuda en la búsqueda.`,
  }),
  'lost-dog-sighting': ({ dogName }, { actorName }) => ({
    title: `Alguien vio a ${dogName}`,
    body: `${actorName} marcó el lugar en el mapa.`,
  }),
  'found-dog-nearby': (_params, { actorName }) => ({
    title: 'Encontraron un perro cerca de tu búsqueda',
    body: `${actorName} lo publicó. Mira si es el tuyo.`,
  }),
  'lost-dog-reunited': ({ dogName }) => ({
    title: `${dogName} ya está en casa`,
    body: 'Gracias por ayudar en la búsqueda.',
  }),

  'circle-request': ({ circleName }, { actorName }) => ({
    title: circleName,
    body: `${actorName} pidió unirse a tu círculo.`,
  }),
  'circle-approved': ({ circleName }) => ({
    title: circleName,
    body: 'Ya eres parte del círculo. Pasa a saludar.',
  }),
  'circle-declined': ({ circleName }) => ({
    title: circleName,
    body: 'Tu solicitud para unirte no fue aprobada.',
  }),
  'circle-removed': ({ circleName }) => ({
    title: circleName,
    body: 'Ya no formas parte de este círculo.',
  }),
  'circle-admin': ({ circleName }) => ({
    title: circleName,
    body: 'Ahora administras este círculo.',
  }),
  'circle-deleted': ({ name }) => ({
    title: `Se eliminó ${name ?? 'un círculo'}`,
    body: 'Con él terminó tu solicitud o tu participación.',
  }),

  'comment-reply': ({ text }, { actorName }) => ({
    title: `${actorName} respondió en su publicación`,
    body: text,
  }),
  comment: ({ text }, { actorName }) => ({
    title: `${actorName} comentó tu publicación`,
    body: text,
  }),

  'sit-offer': ({ dogName }, { actorName }) => ({
    title: 'Nueva oferta de ayuda',
    body: `${actorName} puede cuidar a ${dogName}.`,
  }),
  'sit-offer-accepted': ({ dogName }, { actorName }) => ({
    title: `Vas a cuidar a ${dogName}`,
    body: `${actorName} aceptó tu oferta. Coordina los detalles en el chat.`,
  }),
  'sit-offer-not-chosen': ({ dogName }) => ({
    title: `Ya hay quien cuide a ${dogName}`,
    body: 'Esta vez ayudará otra persona. Gracias por ofrecerte.',
  }),
  'sit-offer-withdrawn': ({ dogName }) => ({
    title: `Necesitas otra persona para cuidar a ${dogName}`,
    body: 'Quien iba a ayudarte ya no puede.',
  }),
  'sit-request': ({ dogName }, { actorName }) => ({
    title: `¿Puedes cuidar a ${dogName}?`,
    body: `${actorName} pidió ayuda en tu círculo.`,
  }),
  'sit-request-edited': ({ dogName }, { actorName }) => ({
    title: `Cambió la solicitud para ${dogName}`,
    body: `${actorName} cambió las fechas o los perros. Revisa si aún puedes ayudar.`,
  }),
  'sit-dates-changed': ({ dogName }, { actorName }) => ({
    title: `Nuevas fechas para cuidar a ${dogName}`,
    body: `${actorName} cambió las fechas. ¿Aún puedes ayudar?`,
  }),
  'sit-dates-confirmed': ({ dogName }, { actorName }) => ({
    title: 'Nuevas fechas confirmadas',
    body: `${actorName} aún puede cuidar a ${dogName}.`,
  }),
  'sit-request-left-circle': ({ dogName }) => ({
    title: `Se quitó la solicitud para ${dogName}`,
    body: 'Ya no está en tu círculo. Gracias por ofrecerte.',
  }),
  'sit-request-closed': ({ dogName }) => ({
    title: dogName ? `Ya no hace falta cuidar a ${dogName}` : 'Se retiró una solicitud de cuidado',
    body: 'La solicitud se cerró. Gracias por ofrecerte.',
  }),

  'application-received': ({ dogName }, { actorName }) => ({
    title: 'Nueva solicitud de adopción',
    body: `${actorName} quiere adoptar a ${dogName}.`,
  }),
  'application-accepted': ({ dogName }, { actorName }) => ({
    title: `Aceptaron tu solicitud para adoptar a ${dogName}`,
    body: `Habla con ${actorName} sobre los próximos pasos.`,
  }),
  'application-declined': ({ dogName }) => ({
    title: `Tu solicitud para adoptar a ${dogName}`,
    body: 'Esta vez no fue aceptada. Gracias por ofrecer un hogar.',
  }),
  'application-withdrawn': ({ dogName }) => ({
    title: `${dogName} vuelve a estar disponible`,
    body: 'Se retiró la solicitud que habías aceptado.',
  }),
  'adoption-confirmed': ({ dogName }, { actorName }) => ({
    title: `${dogName} ya es de tu familia`,
    body: `${actorName} confirmó la adopción. ¡Felicidades!`,
  }),
  'listing-deleted': ({ name }) => ({
    title: name ? `Se retiró el anuncio de ${name}` : 'Se retiró un anuncio de adopción',
    body: 'Tu solicitud se cerró con él. Gracias por ofrecer un hogar.',
  }),
  'dog-adopted': ({ dogName }) => ({
    title: `${dogName} ya tiene familia`,
    body: 'Gracias por ofrecer un hogar.',
  }),

  'vaccination-due': ({ dogName, vaccine, dueAt }, { formatCalendarDate }) => ({
    title: `A ${dogName} le toca una vacuna pronto`,
    body: `${vaccine} · próxima dosis: ${formatCalendarDate(dueAt)}`,
  }),
};
