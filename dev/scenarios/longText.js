const LONG_WORD =
  'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft';

/** 300 characters, with one word of 80. */
export const LONG_TEXT = `Ask the letting agent about the boiler inspection, then ${LONG_WORD} and whether someone needs to be at home for it, because the last engineer left a card and the next free appointment was five weeks later, during the spring holiday`;
