import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import ts from 'typescript';
import en from './en.json';

const SOURCE_DIRECTORY = join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|other)$/;
const MEDICAL_TERMS =
  /\b(diagnos|treat(?:s|ed|ing|ment)?\b|cures?\b|heal(?:s|ing)?\b|therap|insomnia|apnea|disorder|symptom|clinical|medical|anxiety|depress)/i;

/** The sentences that deny a medical purpose. */
const DISCLAIMERS = /\b(It|Bedward) is not a medical device[^.]*\./g;

/** Returns `[key, text]` for every string in `node`. */
function listEntries(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([name, child]) =>
        listEntries(child, [...path, name]),
      );
}

/** Returns every string and template literal in `node`, with `*` for each substitution. */
function listLiterals(node) {
  const literals = [];
  if (ts.isStringLiteralLike(node)) {
    literals.push(node.text);
  } else if (ts.isTemplateExpression(node)) {
    const texts = node.templateSpans.map(span => span.literal.text);
    literals.push([node.head.text, ...texts].join('*'));
  }
  node.forEachChild(child => void literals.push(...listLiterals(child)));
  return literals;
}

/** Returns the literals of the app's source that start with a top-level key. */
function listKeyReferences() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(path => {
      const text = readFileSync(join(SOURCE_DIRECTORY, path), 'utf8');
      return listLiterals(
        ts.createSourceFile(path, text, ts.ScriptTarget.Latest),
      );
    })
    .filter(
      literal => /^\w+\.[\w.*]+$/.test(literal) && literal.split('.')[0] in en,
    );
}

/** A reference also matches the keys below it, which `returnObjects` reads. */
function matchesKey(reference, key) {
  const pattern = reference.replaceAll('.', '\\.').replaceAll('*', '\\w+');
  return new RegExp(`^${pattern}($|\\.)`).test(key);
}

const entries = listEntries(en);
const keys = entries.map(([key]) => key.replace(PLURAL_SUFFIX, ''));
const references = listKeyReferences();

it('has no copy that claims to diagnose or treat', () => {
  const medicalEntries = entries.filter(([, text]) =>
    MEDICAL_TERMS.test(text.replace(DISCLAIMERS, '')),
  );

  expect(medicalEntries).toEqual([]);
});

it('has every key that the source names', () => {
  const missingKeys = references.filter(
    reference => !keys.some(key => matchesKey(reference, key)),
  );

  expect(missingKeys).toEqual([]);
});

it('has no key that the source does not name', () => {
  const unusedKeys = keys.filter(
    key => !references.some(reference => matchesKey(reference, key)),
  );

  expect(unusedKeys).toEqual([]);
});
