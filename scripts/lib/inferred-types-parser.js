// The schema generator reads declarations, and cannot follow types that are inferred from values.
import {
  Context,
  LiteralType,
  NullType,
  ObjectProperty,
  ObjectType,
  StringType,
  UnionType,
  ts,
} from 'ts-json-schema-generator';

/** A parser that lets TypeScript work the named types out, down to the interfaces in them. */
export function inferredTypesParser(names, checker, parser) {
  function convert(type) {
    if (type.isUnion()) return new UnionType(type.types.map(convert));
    if (type.isStringLiteral()) return new LiteralType(type.value);
    if (type.flags === ts.TypeFlags.String) return new StringType();
    if (type.flags === ts.TypeFlags.Null) return new NullType();
    if (type.isClassOrInterface())
      return parser.createType(type.symbol.declarations[0], new Context());
    const name = checker.typeToString(type);
    if (type.flags !== ts.TypeFlags.Object || checker.isArrayType(type))
      throw new Error(
        `An answer holds ${name} outside an interface: name its type.`,
      );
    const properties = type
      .getProperties()
      .map(
        each =>
          new ObjectProperty(
            each.name,
            convert(checker.getTypeOfSymbol(each)),
            true,
          ),
      );
    return new ObjectType(name, [], properties, true);
  }
  return {
    supportsNode: node =>
      ts.isTypeReferenceNode(node) && names.includes(node.typeName.text),
    createType: node => convert(checker.getTypeFromTypeNode(node)),
  };
}
