import { API_PORT } from './servers';

export const LIBRETRANSLATE_PORT = API_PORT + 2;
export const LIBRETRANSLATE_URL = `http://127.0.0.1:${LIBRETRANSLATE_PORT}`;

/** The one sentence that the loopback server translates. It is not in the phrase table. */
export const ENGINE_SENTENCE = {
  es: 'Mi vuelo desde Bogotá llega el jueves por la noche.',
  en: 'My flight from Bogotá arrives on Thursday night.',
};
