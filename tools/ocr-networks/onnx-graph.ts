import { create } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  type GraphProto,
  type NodeProto,
  type TensorProto,
} from 'onnx-buf';

type Attributes = Record<string, { type: AttributeType; f?: number; i?: bigint }>;

export const floatAttribute = (f: number) => ({ type: AttributeType.FLOAT, f });
export const intAttribute = (i: number) => ({ type: AttributeType.INT, i: BigInt(i) });

/** A network's steps, for editing in place. Each step has one output, and they stand in order. */
export class OnnxGraph {
  readonly #constants = new Map<string, TensorProto>();
  #named = 0;

  constructor(private readonly graph: GraphProto) {
    for (const { opType, output, attribute } of graph.node) {
      const tensor = opType === 'Constant' && attribute[0]?.t;
      if (tensor) this.#constants.set(output[0] ?? '', tensor);
    }
    graph.node = graph.node.filter(node => node.opType !== 'Constant');
  }

  all = (opType: string) => this.graph.node.filter(node => node.opType === opType);

  makerOf = (name: string | undefined) => this.graph.node.find(node => node.output[0] === name);

  usersOf = ({ output }: NodeProto) =>
    this.graph.node.filter(node => node.input.includes(output[0] ?? ''));

  /** The step after this one, if no other needs its result and it is of that type. */
  next(node: NodeProto | undefined, opType: string): NodeProto | undefined {
    const [user, other] = node ? this.usersOf(node) : [];
    return !other && user?.opType === opType ? user : undefined;
  }

  /** The input that is not a constant. */
  flowInto = ({ input }: NodeProto) => input.find(name => !this.#constants.has(name)) ?? '';

  shapeOf = (name = '') => this.#constants.get(name)?.dims.map(Number) ?? [];

  /** A copy of a constant's values. */
  floats(name = ''): Float32Array<ArrayBuffer> | undefined {
    const tensor = this.#constants.get(name);
    if (tensor?.dataType !== DataType.FLOAT) return undefined;
    return new Float32Array(new Uint8Array(tensor.rawData).buffer);
  }

  /** The one number that a step adds, multiplies or divides by. */
  scalarOf(node: NodeProto | undefined): number | undefined {
    const values = node?.input.map(name => this.floats(name)).find(Boolean);
    return values?.length === 1 ? values[0] : undefined;
  }

  newName = () => `folded.${this.#named++}`;

  constant(values: Float32Array<ArrayBuffer> | Int32Array<ArrayBuffer>, shape: number[]): string {
    const name = this.newName();
    const [dims, rawData] = [shape.map(BigInt), new Uint8Array(values.buffer)];
    const dataType = values instanceof Int32Array ? DataType.INT32 : DataType.FLOAT;
    this.#constants.set(name, create(TensorProtoSchema, { dataType, dims, rawData }));
    return name;
  }

  /** Puts the new steps where the last of the old ones stood. */
  replace(old: NodeProto[], ...steps: NodeProto[]): void {
    this.graph.node = this.graph.node.flatMap(node =>
      node === old.at(-1) ? steps : old.includes(node) ? [] : [node],
    );
  }

  /** Narrows the last axis of the network's output to these places. */
  keepClasses(classes: number[]): void {
    const [output] = this.graph.output;
    if (output?.type?.value.case !== 'tensorType') throw new Error('The output is not a tensor');
    const input = [output.name, this.constant(Int32Array.from(classes), [classes.length])];
    output.name = this.newName();
    output.type.value.value.shape = undefined;
    this.graph.node.push(step('Gather', input, [output.name], { axis: intAttribute(-1) }));
  }

  /** Writes back the constants that are still in use. */
  finish(): void {
    const used = new Set(this.graph.node.flatMap(node => node.input));
    for (const [name, tensor] of this.#constants) {
      if (used.has(name)) this.graph.initializer.push({ ...tensor, name });
    }
  }
}

export const step = (opType: string, input: string[], output: string[], given: Attributes = {}) =>
  create(NodeProtoSchema, {
    opType,
    input,
    output,
    attribute: Object.entries(given).map(([name, value]) => ({ name, ...value })),
  });
