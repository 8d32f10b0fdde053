// A phone library cannot run under Jest, so tests use a double. These checks hold that double,
// and what an adapter hands to it, against the declarations that the library itself ships.
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseSync} from '@babel/core';

const PACKAGES = path.resolve(__dirname, '../../node_modules');
const ENDINGS = ['.ts', '.tsx', '.d.ts', '/index.ts', '/index.d.ts'];
const PRIMITIVES = {
  TSStringKeyword: 'string',
  TSNumberKeyword: 'number',
  TSBooleanKeyword: 'boolean',
  TSUndefinedKeyword: 'undefined',
  TSFunctionType: 'function',
};

const statementsOf = filename =>
  parseSync(readFileSync(filename, 'utf8'), {
    configFile: false,
    parserOpts: {
      errorRecovery: true,
      plugins: [
        ['typescript', {dts: filename.endsWith('.d.ts')}],
        ...(filename.endsWith('x') ? ['jsx'] : []),
      ],
    },
  }).program.body.flatMap(node =>
    node.type === 'TSModuleDeclaration' ? node.body.body : node,
  );

/** Adds the types of a file and of those it imports to `types`, and gives the names it exports. */
const readModule = (file, types, seen) => {
  if (seen.has(file)) {
    return seen.get(file);
  }
  const exported = [];
  seen.set(file, exported);
  for (const node of statementsOf(file)) {
    const from = node.source?.value.replace(/\.js$/, '');
    const source = ENDINGS.map(end => path.join(file, '..', from + end)).find(
      existsSync,
    );
    const theirs = source ? readModule(source, types, seen) : [];
    const declared = node.declaration ?? node;
    if (declared.id && /Interface|TypeAlias|Class|Enum/.test(declared.type)) {
      types.set(declared.id.name, declared);
    }
    if (node.type === 'ExportAllDeclaration') {
      exported.push(...theirs);
    } else if (node.type === 'ExportDefaultDeclaration') {
      exported.push('default');
    } else if (node.type === 'ExportNamedDeclaration') {
      exported.push(
        ...node.specifiers.map(specifier => specifier.exported.name),
        ...(declared.declarations ?? [declared]).map(({id}) => id?.name),
      );
    }
  }
  return exported;
};

const nameOf = node => (node.typeName ?? node.expression)?.name;
const argumentOf = node =>
  (node.typeParameters ?? node.typeArguments).params[0];

/** A type's members with those it inherits, or null when it is no object type. */
const membersOf = (node, types) => {
  const merged = parts => parts.flatMap(part => membersOf(part, types) ?? []);
  if (['Partial', 'Readonly', 'Pick', 'Omit'].includes(nameOf(node))) {
    return membersOf(argumentOf(node), types);
  }
  if (nameOf(node)) {
    const declared = types.get(nameOf(node));
    return declared ? membersOf(declared, types) : null;
  }
  switch (node.type) {
    case 'TSInterfaceDeclaration':
    case 'ClassDeclaration':
      return [...node.body.body, ...merged(node.extends ?? [])];
    case 'TSTypeAliasDeclaration':
      return membersOf(node.typeAnnotation, types);
    case 'TSIntersectionType':
      return merged(node.types);
    case 'TSTypeLiteral':
      return node.members;
    default:
      return null;
  }
};

/** Where a value departs from a type. What cannot be judged, such as a foreign type, passes. */
const faultsOf = (value, node, types, at) => {
  const unless = fits => (fits ? [] : [`${at} cannot be ${String(value)}`]);
  const check = (inner, part = value, place = at) =>
    faultsOf(part, inner, types, place);
  if (node.type === 'TSTypeReference' && types.has(nameOf(node))) {
    return check(types.get(nameOf(node)));
  }
  switch (node.type) {
    case 'TSTypeAliasDeclaration':
      return check(node.typeAnnotation);
    case 'TSLiteralType':
      return unless(value === node.literal.value);
    case 'TSNullKeyword':
      return unless(value === null);
    case 'TSUnionType':
      return unless(node.types.some(option => check(option).length === 0));
    case 'TSArrayType':
      return Array.isArray(value)
        ? value.flatMap(item => check(node.elementType, item, `${at}[]`))
        : unless(false);
  }
  if (PRIMITIVES[node.type]) {
    return unless(typeof value === PRIMITIVES[node.type]);
  }
  const members = membersOf(node, types);
  if (!members || members.some(({type}) => type === 'TSIndexSignature')) {
    return [];
  }
  if (Object(value) !== value) {
    return unless(false);
  }
  return Object.entries(value).flatMap(([key, part]) => {
    const member = members.find(candidate => candidate.key?.name === key);
    if (!member) {
      return [`${at} has no ${key}`];
    }
    if (/Method/.test(member.type)) {
      return check({type: 'TSFunctionType'}, part, `${at}.${key}`);
    }
    return part === undefined || !member.typeAnnotation
      ? []
      : check(member.typeAnnotation.typeAnnotation, part, `${at}.${key}`);
  });
};

/** `entries` are TypeScript files under node_modules: a library's entry, then any that it builds on. */
export const declarationsOf = (...entries) => {
  const types = new Map();
  const seen = new Map();
  const [exported] = entries.map(entry =>
    readModule(path.join(PACKAGES, entry), types, seen),
  );
  return {
    /** Every key of a module's double is an export of the library. */
    expectExports: double =>
      expect(
        Object.keys(double).filter(
          key => key !== '__esModule' && !exported.includes(key),
        ),
      ).toEqual([]),
    /** Every key of the value, at any depth, is in the named type and holds what that allows. */
    expectShape: (value, name) => {
      expect([...types.keys()]).toContain(name);
      expect(faultsOf(value, types.get(name), types, name)).toEqual([]);
    },
  };
};
