// A few helpers for adding nodes to an ONNX model.
import onnxProto from 'onnx-proto';

const {ModelProto, TensorProto, AttributeProto} = onnxProto.onnx;
export const {FLOAT, INT8, UINT8, INT32, INT64} = TensorProto.DataType;

const attribute = ([name, value]) => {
  const {INT, INTS, STRING} = AttributeProto.AttributeType;
  if (Array.isArray(value)) {
    return {name, type: INTS, ints: value};
  }
  return typeof value === 'string'
    ? {name, type: STRING, s: Buffer.from(value)}
    : {name, type: INT, i: value};
};

const declaration = (name, elemType, dims) => ({
  name,
  type: {
    tensorType: {
      elemType,
      shape: {
        dim: dims.map(dim =>
          typeof dim === 'string' ? {dimParam: dim} : {dimValue: dim},
        ),
      },
    },
  },
});

const edit = model => {
  const {graph} = model;
  const original = {
    input: graph.input[0]?.name,
    output: graph.output[0]?.name,
    nodes: graph.node,
  };
  Object.assign(graph, {input: [], output: [], node: [], valueInfo: []});
  let count = 0;
  const freshName = () => `added_${count++}`;

  const constant = (dataType, array, dims) => {
    const name = freshName();
    const rawData = new Uint8Array(array.buffer);
    graph.initializer.push({name, dataType, dims, rawData});
    return name;
  };
  const addNode = (opType, input, output, attributes = {}) => {
    graph.node.push({
      opType,
      input,
      output,
      attribute: Object.entries(attributes).map(attribute),
    });
    return output;
  };
  const op = (opType, inputs, attributes) =>
    addNode(opType, inputs, [freshName()], attributes)[0];
  const ints = (...values) =>
    constant(INT64, BigInt64Array.from(values, BigInt), [values.length]);

  return {
    op,
    ints,
    pairOp: (opType, inputs, attributes) =>
      addNode(opType, inputs, [freshName(), freshName()], attributes),
    floats: (values, dims = [values.length]) =>
      constant(FLOAT, Float32Array.from(values), dims),
    scalar: value => constant(FLOAT, Float32Array.of(value), []),
    cast: (value, to) => op('Cast', [value], {to}),
    reshape: (value, ...dims) => op('Reshape', [value, ints(...dims)]),
    slice: (value, axis, start, end) =>
      op('Slice', [value, ints(start), ints(end), ints(axis)]),
    input(name, type, dims) {
      graph.input.push(declaration(name, type, dims));
      return name;
    },
    output(name, type, dims, value) {
      addNode('Identity', [value], [name]);
      graph.output.push(declaration(name, type, dims));
    },
    /** Runs the publisher's network on `value` and gives the name of its result. */
    network(value) {
      addNode('Identity', [value], [original.input]);
      graph.node.push(...original.nodes);
      return original.output;
    },
    toBytes: () => ModelProto.encode(model).finish(),
  };
};

export const editModel = bytes => edit(ModelProto.decode(bytes));

export const newModel = name =>
  edit(
    ModelProto.fromObject({
      irVersion: 8,
      opsetImport: [{domain: '', version: 17}],
      graph: {name},
    }),
  );
