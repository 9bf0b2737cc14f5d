export const QUESTION = {
  english: 'Where is the nearest train station?',
  spanish: '¿Dónde está la estación de tren más cercana?',
};

export const LONG_MESSAGE = {
  english: `Good evening, we have a booking for two nights under the name Lindqvist. Our flight has been delayed, so we will not reach the hotel until after midnight. Could you tell us how to get in if the reception is closed?

We are travelling with a small child and would be grateful for a quiet room with a cot, away from the lift. One of us is allergic to nuts, so please let the kitchen know before breakfast. Thank you very much for your help.`,
  spanish: `Buenas noches, tenemos una reserva de dos noches a nombre de Lindqvist. Nuestro vuelo se ha retrasado, así que no llegaremos al hotel hasta pasada la medianoche. ¿Podrían decirnos cómo entrar si la recepción está cerrada?

Viajamos con un niño pequeño y les agradeceríamos una habitación tranquila con cuna, lejos del ascensor. Uno de nosotros es alérgico a los frutos secos, así que les rogamos que avisen a la cocina antes del desayuno. Muchas gracias por su ayuda.`,
};

/** Exceeds the limit of 5,000 characters. */
export const OVERLONG_MESSAGE = `${LONG_MESSAGE.english}\n\n`.repeat(12);

/** Alternately side A in English and side B in French. */
export const DIALOGUE = [
  {
    sourceText: 'Is this the train to Lyon?',
    resultText: 'C’est bien le train pour Lyon\u00a0?',
  },
  {
    sourceText: 'Non, c’est le quai d’en face.',
    resultText: 'No, it’s the platform opposite.',
  },
  {
    sourceText: 'When does it leave?',
    resultText: 'À quelle heure part-il\u00a0?',
  },
] as const;

export const LEASE = {
  spanish: `Contrato de arrendamiento
El propietario alquila al inquilino la vivienda situada en la calle del Olmo, con dos dormitorios, cocina y baño.
La renta es de 850 euros al mes y se paga durante los primeros cinco días de cada mes.
El inquilino entrega una fianza de dos mensualidades, que se devolverá al terminar el contrato.
Cualquiera de las partes puede rescindir el contrato con un preaviso de tres meses.`,
  english: `Rental agreement
The landlord lets to the tenant the flat in Calle del Olmo, with two bedrooms, a kitchen and a bathroom.
The rent is 850 euros a month and is due within the first five days of each month.
The tenant pays a deposit of two months’ rent, which is returned when the agreement ends.
Either party may end the agreement with three months’ notice.`,
};
