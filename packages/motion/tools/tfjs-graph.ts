// Reads a TensorFlow.js graph model: a JSON list of nodes, and their weights end to end in one file.
import { z } from 'zod';

const nodeSchema = z.object({
  name: z.string(),
  op: z.string(),
  input: z.array(z.string()).default([]),
  attr: z
    .object({
      strides: z.object({ list: z.object({ i: z.array(z.coerce.number()) }) }).optional(),
      fused_ops: z
        .object({ list: z.object({ s: z.array(z.base64().transform((name) => atob(name))) }) })
        .optional(),
    })
    .default({}),
});

const weightSchema = z.object({
  name: z.string(),
  shape: z.array(z.number()),
  quantization: z.object({ dtype: z.literal('float16') }).optional(),
});

const modelSchema = z.object({
  modelTopology: z.object({ node: z.array(nodeSchema) }),
  weightsManifest: z.array(z.object({ weights: z.array(weightSchema) })),
});

export type GraphNode = z.infer<typeof nodeSchema>;

export interface Weight {
  shape: number[];
  values: Float32Array;
}

export interface Graph {
  nodes: Map<string, GraphNode>;
  weights: Map<string, Weight>;
}

function fromFloat16(bits: number): number {
  const exponent = (bits >> 10) & 0x1f;
  const fraction = (bits & 0x3ff) / 1024;
  const size = exponent === 0 ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15);
  return bits & 0x8000 ? -size : size;
}

/** Keeps the float16 weights. The int32 ones serve only the steps after the network. */
export function readGraph(json: Buffer, bytes: Buffer): Graph {
  const model = modelSchema.parse(JSON.parse(json.toString()));
  const floats = Float32Array.from({ length: 2 ** 16 }, (_, bits) => fromFloat16(bits));
  const weights = new Map<string, Weight>();
  let offset = 0;
  for (const { name, shape, quantization } of model.weightsManifest.flatMap((m) => m.weights)) {
    const count = shape.reduce((product, size) => product * size, 1);
    if (quantization) {
      const values = new Float32Array(count).map(
        (_, at) => floats[bytes.readUInt16LE(offset + at * 2)] ?? 0,
      );
      weights.set(name, { shape, values });
    }
    offset += count * (quantization ? 2 : 4);
  }
  return { nodes: new Map(model.modelTopology.node.map((node) => [node.name, node])), weights };
}
