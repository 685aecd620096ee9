import type { Language } from '@/constants/languages';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { hi } from '@/locales/hi';
import { id } from '@/locales/id';
import { ko } from '@/locales/ko';
import { ne } from '@/locales/ne';
import { pt } from '@/locales/pt';
import { th } from '@/locales/th';
import { vi } from '@/locales/vi';
import { zh } from '@/locales/zh';

type ErrorMessages = Record<string, string>;

/** Merges each namespace's `errors` object, keyed by error code, into an `errors` namespace. */
function addErrorsNamespace<Namespaces extends Record<string, object>>(namespaces: Namespaces) {
  const errors: ErrorMessages = {};
  for (const namespace of Object.values(namespaces)) {
    if ('errors' in namespace) Object.assign(errors, namespace.errors);
  }
  return { ...namespaces, errors };
}

export const resources = {
  en: addErrorsNamespace(en),
  zh: addErrorsNamespace(zh),
  hi: addErrorsNamespace(hi),
  ne: addErrorsNamespace(ne),
  es: addErrorsNamespace(es),
  vi: addErrorsNamespace(vi),
  ko: addErrorsNamespace(ko),
  pt: addErrorsNamespace(pt),
  th: addErrorsNamespace(th),
  id: addErrorsNamespace(id),
} satisfies Record<Language, object>;
