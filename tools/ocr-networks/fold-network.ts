// PP-OCRv4 is exported with eight small steps after each convolution, which the runtime does not
// merge. They took two fifths of its time. These rules say the same in fewer steps.
import type { NodeProto } from 'onnx-buf';
import { floatAttribute, intAttribute, step, type OnnxGraph } from './onnx-graph';

/** `x · scale + shift`, as two steps. */
interface Rescaling {
  steps: [NodeProto, NodeProto];
  scale: number;
  shift: number;
}

/** `x · clip(x + 3, 0, 6) / 6` is `x · hardSigmoid(x)`, which the runtime has a kernel for. */
function mergeHardSwishes(graph: OnnxGraph) {
  for (const add of graph.all('Add')) {
    const clip = graph.next(add, 'Clip');
    const multiply = graph.next(clip, 'Mul');
    const divide = graph.next(multiply, 'Div');
    if (!clip || !multiply || !divide) continue;
    if (graph.scalarOf(add) !== 3 || graph.scalarOf(divide) !== 6) continue;
    const [x, gate] = [graph.flowInto(add), graph.newName()];
    graph.replace(
      [add, clip, multiply, divide],
      step('HardSigmoid', [x], [gate], { alpha: floatAttribute(1 / 6), beta: floatAttribute(0.5) }),
      step('Mul', [x, gate], divide.output),
    );
  }
}

function rescalings(graph: OnnxGraph): Rescaling[] {
  return graph.all('Mul').flatMap(multiply => {
    const add = graph.next(multiply, 'Add');
    const [scale, shift] = [graph.scalarOf(multiply), graph.scalarOf(add)];
    return add && scale !== undefined && shift !== undefined
      ? [{ steps: [multiply, add], scale, shift }]
      : [];
  });
}

/** Multiplies a convolution's weights, and gives each output channel a new bias. */
function reweigh(
  graph: OnnxGraph,
  convolution: NodeProto,
  scale: number,
  biasOf: (bias: number, sumOfWeights: number) => number,
) {
  const [x = '', weightsName, biasesName] = convolution.input;
  const shape = graph.shapeOf(weightsName);
  const [channels = 0] = shape;
  const weights = graph.floats(weightsName) ?? new Float32Array();
  const biases = graph.floats(biasesName) ?? new Float32Array(channels);
  const size = weights.length / channels;
  for (let channel = 0; channel < channels; channel++) {
    let sum = 0;
    for (let i = channel * size; i < (channel + 1) * size; i++) {
      sum += weights[i] ?? 0;
      weights[i] = (weights[i] ?? 0) * scale;
    }
    biases[channel] = biasOf(biases[channel] ?? 0, sum);
  }
  convolution.input = [x, graph.constant(weights, shape), graph.constant(biases, [channels])];
}

function foldBackwards(graph: OnnxGraph, { steps, scale, shift }: Rescaling): boolean {
  const before = graph.makerOf(graph.flowInto(steps[0]));
  if (before?.opType !== 'Conv' || !graph.next(before, 'Mul')) return false;
  reweigh(graph, before, scale, bias => bias * scale + shift);
  before.output = steps[1].output;
  graph.replace(steps);
  return true;
}

function foldForwards(graph: OnnxGraph, { steps, scale, shift }: Rescaling): boolean {
  const after = graph.next(steps[1], 'Conv');
  // Padding is not shifted, so the edges of a padded convolution would change.
  if (!after || after.attribute.some(({ name, ints }) => name === 'pads' && ints.some(Boolean)))
    return false;
  reweigh(graph, after, scale, (bias, sumOfWeights) => bias + shift * sumOfWeights);
  after.input[0] = graph.flowInto(steps[0]);
  graph.replace(steps);
  return true;
}

/** Between convolutions the runtime keeps its own order of values; any other step undoes it. */
function writeAsConvolution(graph: OnnxGraph, { steps, scale, shift }: Rescaling) {
  let before: NodeProto | undefined = steps[0];
  while (before && before.opType !== 'Conv') before = graph.makerOf(graph.flowInto(before));
  const [channels] = graph.shapeOf(before?.input[1]);
  if (!channels) return;
  const filled = (value: number) => new Float32Array(channels).fill(value);
  const input = [
    graph.flowInto(steps[0]),
    graph.constant(filled(scale), [channels, 1, 1, 1]),
    graph.constant(filled(shift), [channels]),
  ];
  graph.replace(steps, step('Conv', input, steps[1].output, { group: intAttribute(channels) }));
}

/** The results stay the same but for rounding. */
export function foldNetwork(graph: OnnxGraph): void {
  mergeHardSwishes(graph);
  for (const rescaling of rescalings(graph)) {
    if (!foldBackwards(graph, rescaling) && !foldForwards(graph, rescaling))
      writeAsConvolution(graph, rescaling);
  }
}
