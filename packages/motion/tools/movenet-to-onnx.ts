// Rewrites MoveNet's network, from its normalised input to its four heads, as channels-first ONNX.
import proto, { type onnx as Onnx } from 'onnx-proto';
import { HEAD_NAMES, type HeadName, INPUT_NAME, INPUT_SIDE } from '../src/pose/model';
import type { Graph, GraphNode, Weight } from './tfjs-graph';

const { AttributeProto, ModelProto, TensorProto } = proto.onnx;
const { FLOAT } = TensorProto.DataType;
const { INT, INTS, STRING } = AttributeProto.AttributeType;

const HEAD_NODES: Record<HeadName, string> = {
  centres: 'StatefulPartitionedCall/center_0/conv2d_4/BiasAdd',
  heatmaps: 'StatefulPartitionedCall/kpt_heatmap_0/conv2d_5/BiasAdd',
  guesses: 'StatefulPartitionedCall/kpt_regress_0/conv2d_6/BiasAdd',
  offsets: 'StatefulPartitionedCall/kpt_offset_0/conv2d_7/BiasAdd',
};

type Attributes = Record<string, number | number[] | string>;

function attribute([name, value]: [string, Attributes[string]]): Onnx.IAttributeProto {
  if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
  return Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value };
}

function lookUp<Value>(values: Map<string, Value>, name = ''): Value {
  const value = values.get(name);
  if (!value) throw new Error(`The pose model has nothing named "${name}".`);
  return value;
}

/** [height, width, in, out] becomes [out, in, height, width]; a depthwise "in" is ONNX's "out". */
function channelsFirst({ shape, values }: Weight, depthwise: boolean): Weight {
  const [height = 1, width = 1, third = 1, fourth = 1] = shape;
  const [ins, outs] = depthwise ? [fourth, third] : [third, fourth];
  const taps = height * width;
  const moved = values.map((_, at) => {
    const pair = Math.floor(at / taps);
    return values[((at % taps) * ins + (pair % ins)) * outs + Math.floor(pair / ins)] ?? 0;
  });
  return { shape: [outs, ins, height, width], values: moved };
}

export function movenetToOnnx({ nodes, weights }: Graph): Uint8Array {
  const node: Onnx.INodeProto[] = [];
  const initializer: Onnx.ITensorProto[] = [];
  const converted = new Map<string, string>();

  function constant({ shape, values }: Weight): string {
    const name = `weight${initializer.length}`;
    initializer.push({
      name,
      dims: shape,
      dataType: FLOAT,
      rawData: new Uint8Array(values.buffer),
    });
    return name;
  }

  function step(opType: string, input: string[], attributes: Attributes = {}): string {
    const output = `step${node.length}`;
    node.push({
      opType,
      input,
      output: [output],
      attribute: Object.entries(attributes).map(attribute),
    });
    return output;
  }

  const zeroAndSix = [0, 6].map((end) => constant({ shape: [], values: Float32Array.of(end) }));
  const double = constant({ shape: [4], values: Float32Array.of(1, 1, 2, 2) });

  function convolution({ input: [source, filter, bias], attr }: GraphNode, depthwise: boolean) {
    const kernel = channelsFirst(lookUp(weights, filter), depthwise);
    const [outs = 1, , size = 1] = kernel.shape;
    const stride = attr.strides?.list.i[1] ?? 1;
    // TensorFlow's "same" padding puts an odd pixel at the bottom and right.
    const before = Math.floor((size - stride) / 2);
    const after = size - stride - before;
    const biases = bias ? [constant(lookUp(weights, bias))] : [];
    const sum = step('Conv', [outputOf(source), constant(kernel), ...biases], {
      group: depthwise ? outs : 1,
      strides: [stride, stride],
      pads: [before, before, after, after],
    });
    const activation = attr.fused_ops?.list.s[1];
    if (activation === 'Relu6') return step('Clip', [sum, ...zeroAndSix]);
    return activation ? step(activation, [sum]) : sum;
  }

  function convert(source: GraphNode): string {
    switch (source.op) {
      case 'Sub': // The last step of normalising, which is done while cropping instead.
        return INPUT_NAME;
      case '_FusedConv2D':
        return convolution(source, false);
      case 'FusedDepthwiseConv2dNative':
      case 'DepthwiseConv2dNative':
        return convolution(source, true);
      case 'AddV2':
        return step('Add', source.input.map(outputOf));
      case 'ResizeBilinear':
        return step('Resize', [outputOf(source.input[0]), '', double], {
          mode: 'linear',
          coordinate_transformation_mode: 'half_pixel',
        });
      default:
        throw new Error(`The converter does not know the operation ${source.op}.`);
    }
  }

  function outputOf(name = ''): string {
    const output = converted.get(name) ?? convert(lookUp(nodes, name));
    converted.set(name, output);
    return output;
  }

  for (const head of HEAD_NAMES) {
    node.push({ opType: 'Identity', input: [outputOf(HEAD_NODES[head])], output: [head] });
  }
  const dim = [1, 3, INPUT_SIDE, INPUT_SIDE].map((dimValue) => ({ dimValue }));
  return ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ domain: '', version: 13 }],
    graph: {
      name: 'MoveNet SinglePose Thunder',
      node,
      initializer,
      input: [{ name: INPUT_NAME, type: { tensorType: { elemType: FLOAT, shape: { dim } } } }],
      output: HEAD_NAMES.map((name) => ({ name, type: { tensorType: { elemType: FLOAT } } })),
    },
  }).finish();
}
