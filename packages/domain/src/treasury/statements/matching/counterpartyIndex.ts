import { bankNames } from '../../banks';
import { splitWords } from '../../../text';
import type { PayableInvoice } from './types';

const MIN_ALIAS_LENGTH = 3;
/** Banks truncate names. This many letters and digits identify a longer one. */
const TRUNCATED_ALIAS_LENGTH = 24;
const MAX_ALIAS_LENGTH = 60;

/** `S.A. de C.V.`, `S. de R.L.`, `SAPI`, `S.C.` and the like, after `splitWords`. */
const LEGAL_FORM_PATTERN = / (s ?a( ?p ?i| ?b| ?s)?|s de r ?l( mi)?|s ?c|a ?c)( (de )?c ?v)?$/;

/** A line names the bank that carries a payment, so only its RFC identifies a bank as counterparty. */
const BANK_ALIAS_PATTERN = new RegExp(
  `^(${['Banco', 'Banca', ...bankNames].map(createAlias).join('|')})`,
);

export interface CounterpartyIndex {
  /** The key of the counterparty that a transaction or disbursement names. */
  getKey(name: string): string;
  /** The keys of the counterparties whose name or RFC is in `text`. */
  findKeys(text: string): string[];
}

/** A name or RFC without its legal form, spaces and punctuation. */
function createAlias(text: string): string {
  return splitWords(text).join(' ').replace(LEGAL_FORM_PATTERN, '').replaceAll(' ', '');
}

/** The aliases that start at `words[startIndex]`. */
function listAliases(words: string[], startIndex: number): string[] {
  const aliases: string[] = [];
  let alias = '';
  for (let index = startIndex; index < words.length && alias.length < MAX_ALIAS_LENGTH; index++) {
    alias += words[index];
    aliases.push(alias);
  }
  return [...aliases, alias.slice(0, TRUNCATED_ALIAS_LENGTH)];
}

/** `otherNames` are those of transactions and disbursements, which have no RFC. */
export function createCounterpartyIndex(
  invoices: PayableInvoice[],
  otherNames: string[],
): CounterpartyIndex {
  /** Null for an alias that several counterparties share. */
  const keysByAlias = new Map<string, string | null>();

  function addAlias(fullAlias: string, key: string): void {
    if (fullAlias.length < MIN_ALIAS_LENGTH) return;
    for (const alias of [fullAlias, fullAlias.slice(0, TRUNCATED_ALIAS_LENGTH)]) {
      keysByAlias.set(alias, keysByAlias.has(alias) && keysByAlias.get(alias) !== key ? null : key);
    }
  }

  function addNameAlias(alias: string, key: string): void {
    if (!BANK_ALIAS_PATTERN.test(alias)) addAlias(alias, key);
  }

  const distinctInvoices = new Map(
    invoices.map((invoice) => [invoice.counterpartyKey + invoice.counterpartyName, invoice]),
  );
  for (const { counterpartyKey, counterpartyName, counterpartyRfc } of distinctInvoices.values()) {
    addNameAlias(createAlias(counterpartyName), counterpartyKey);
    // The key differs for SAT's generic RFCs, which identify nobody.
    if (counterpartyKey === counterpartyRfc)
      addAlias(createAlias(counterpartyRfc), counterpartyKey);
  }

  const keysByName = new Map<string, string>();
  for (const name of new Set(otherNames)) {
    const alias = createAlias(name);
    const key = keysByAlias.get(alias) ?? alias;
    keysByName.set(name, key);
    addNameAlias(alias, key);
  }

  const prefixes = new Set(
    [...keysByAlias.keys()].map((alias) => alias.slice(0, MIN_ALIAS_LENGTH)),
  );

  function findKeys(text: string): string[] {
    const words = splitWords(text);
    const keys = new Set<string>();
    for (const [index, word] of words.entries()) {
      if (word.length >= MIN_ALIAS_LENGTH && !prefixes.has(word.slice(0, MIN_ALIAS_LENGTH)))
        continue;
      for (const alias of listAliases(words, index)) {
        const key = keysByAlias.get(alias);
        if (key) keys.add(key);
      }
    }
    return [...keys];
  }

  return { getKey: (name) => keysByName.get(name) ?? name, findKeys };
}

/** Whether a line names counterparties, and none of them has `key`. */
export function namesOtherCounterparty(
  { counterpartyKeys }: { counterpartyKeys: string[] },
  key: string,
): boolean {
  return counterpartyKeys.length > 0 && !counterpartyKeys.includes(key);
}

export function namesOnlyCounterparty(
  { counterpartyKeys }: { counterpartyKeys: string[] },
  key: string,
): boolean {
  return counterpartyKeys.length === 1 && counterpartyKeys[0] === key;
}
