/** Runs a network on one grey picture, given as three equal planes, which it may use up. */
export type Network = (
  planes: Float32Array<ArrayBuffer>,
  width: number,
  height: number,
) => Promise<{ values: Float32Array; shape: readonly number[] }>;

export async function openNetwork(path: string, threads = 1): Promise<Network> {
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: threads,
    interOpNumThreads: 1,
    // On a busy machine, threads that spin while they wait are slower than one thread alone.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
  return async (planes, width, height) => {
    const input = new Tensor('float32', planes, [1, 3, height, width]);
    const [output] = Object.values(await session.run({ [session.inputNames[0] ?? 'x']: input }));
    return { values: output?.data as Float32Array, shape: output?.dims ?? [] };
  };
}
