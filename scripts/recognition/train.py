"""Trains the glyph network and writes its quantized weights.

Usage: python3 train.py OUTPUT_PATH BATCH_COUNT SHARD_PATH...
"""

import json
import sys

import numpy
import torch
from torch import nn
from torch.nn.utils.fusion import fuse_conv_bn_eval

SEED = 1
BATCH_SIZE = 24
WEIGHT_DECAY = 0.02
# The learning rate falls linearly to zero over this final fraction of the batches.
DECAY_FRACTION = 0.65
WINDOW_STEP_COUNT = 128
# The outputs at each end of a window lack context and are excluded from the loss.
CONTEXT_STEP_COUNT = 4
# Inference skips zero activations, so a penalty on their mean makes it faster.
SPARSITY_WEIGHT = 0.005

# These mirror services/recognition and trainingExample.ts.
STRIP_HEIGHT = 22
STRIP_DIGIT_HEIGHT = 16
CLASS_COUNT = 13
STEP_OUTPUT_COUNT = 18
ACTIVATION_SCALE = 16
GEOMETRY_UNITS_PER_PIXEL = 8
RECORD_TYPE = numpy.dtype(
    [("pixels", "u1", 2 * STRIP_HEIGHT), ("class_mask", "<i2"), ("row", "i1"), ("height", "u1")]
)
MAX_ACCUMULATOR = 2**16 - 1
ACCUMULATOR_HEADROOM = 1.4

# Output channels, kernel (columns, rows) and stride of each hidden layer.
HIDDEN_LAYERS = [
    (12, (4, 4), 2),
    (24, (4, 4), 2),
    (84, (3, 4), 1),
    (72, (3, 1), 1),
    (72, (3, 1), 1),
]


def create_network():
    blocks, input_count = [], 1
    for output_count, kernel, stride in HIDDEN_LAYERS:
        convolution = nn.Conv2d(input_count, output_count, kernel, stride, (1, 0), bias=False)
        blocks.append(nn.Sequential(convolution, nn.BatchNorm2d(output_count), nn.ReLU(True)))
        input_count = output_count
    blocks.append(nn.Conv2d(input_count, 2 * STEP_OUTPUT_COUNT, 1))
    return nn.Sequential(*blocks).to(memory_format=torch.channels_last)


def sample_batch(records, generator, batch_size):
    """Returns random windows of the concatenated strips, and the records that label them."""
    starts = generator.integers(len(records) - WINDOW_STEP_COUNT, size=(batch_size, 1))
    windows = records[starts + numpy.arange(WINDOW_STEP_COUNT)]
    pixels = torch.from_numpy(windows["pixels"].reshape(batch_size, 1, -1, STRIP_HEIGHT))
    return pixels / ACTIVATION_SCALE, windows[:, CONTEXT_STEP_COUNT:-CONTEXT_STEP_COUNT]


def compute_losses(network, activations, labels):
    """Returns the classification, geometry and sparsity losses."""
    class_mask, row, height = (
        torch.from_numpy(labels[name].copy()) for name in ("class_mask", "row", "height")
    )
    sparsity_loss = 0
    for block in network[:-1]:
        activations = block(activations)
        sparsity_loss += activations[:4].mean()
    outputs = network[-1](activations).permute(0, 2, 3, 1)
    outputs = outputs.reshape(len(labels), -1, STEP_OUTPUT_COUNT)
    outputs = outputs[:, CONTEXT_STEP_COUNT:-CONTEXT_STEP_COUNT]

    logits = outputs[..., :CLASS_COUNT]
    is_incorrect = (class_mask[..., None] >> torch.arange(CLASS_COUNT)) & 1 == 0
    class_loss = logits.logsumexp(-1) - logits.masked_fill(is_incorrect, -80).logsumexp(-1)

    geometry = torch.stack([row, height], -1) / GEOMETRY_UNITS_PER_PIXEL
    geometry[..., 1] -= STRIP_DIGIT_HEIGHT
    predicted_geometry = outputs[..., CLASS_COUNT : CLASS_COUNT + 2]
    geometry_loss = nn.functional.huber_loss(predicted_geometry[height > 0], geometry[height > 0])
    return torch.stack([class_loss.mean(), geometry_loss, sparsity_loss])


@torch.no_grad()
def apply_muon_update(weight, momentum, learning_rate):
    """Steps along the orthogonalized momentum. torch.optim.Muon accepts no convolution kernels."""
    momentum.lerp_(weight.grad, 0.05)
    update = weight.grad.lerp(momentum, 0.95).flatten(1)
    update /= update.norm() + 1e-9
    for _ in range(5):
        gram = update @ update.T
        update = 3.4445 * update + (2.0315 * gram @ gram - 4.775 * gram) @ update
    weight -= learning_rate * (update.reshape(weight.shape) + WEIGHT_DECAY * weight)


def train_network(network, records, generator, batch_count):
    momenta = {block[0].weight: torch.zeros_like(block[0].weight) for block in network[1:-1]}
    adam = torch.optim.Adam([value for value in network.parameters() if value not in momenta], 6e-3)
    schedule = torch.optim.lr_scheduler.LambdaLR(
        adam, lambda batch_index: min(1, (1 - batch_index / batch_count) / DECAY_FRACTION)
    )
    loss_weights = torch.tensor([1, 0.02, SPARSITY_WEIGHT])
    loss_sums = torch.zeros(3)
    for batch_number in range(1, batch_count + 1):
        losses = compute_losses(network, *sample_batch(records, generator, BATCH_SIZE))
        network.zero_grad()
        (losses @ loss_weights).backward()
        adam.step()
        for weight, momentum in momenta.items():
            apply_muon_update(weight, momentum, 2 * schedule.get_last_lr()[0])
        schedule.step()
        loss_sums += losses.detach()
        if batch_number % 1000 == 0:
            print(f"batch {batch_number}: mean losses {(loss_sums / 1000).numpy()}", flush=True)
            loss_sums.zero_()


@torch.no_grad()
def quantize_network(network, activations):
    """Returns int8 layers, each channel scaled so that its sums stay within MAX_ACCUMULATOR."""
    layers = []
    network.eval()
    for convolution in [fuse_conv_bn_eval(*block[:2]) for block in network[:-1]] + [network[-1]]:
        sums = convolution(activations)
        max_sums = sums.abs().amax((0, 2, 3)) * ACTIVATION_SCALE * ACCUMULATOR_HEADROOM
        max_weights = convolution.weight.abs().amax((1, 2, 3))
        scales = torch.minimum(127 / max_weights, MAX_ACCUMULATOR / max_sums).clamp(1, 4096).floor()
        weights = convolution.weight.permute(2, 3, 1, 0) * scales
        layers.append(
            {
                "kernelWidth": convolution.kernel_size[0],
                "kernelHeight": convolution.kernel_size[1],
                "stride": convolution.stride[0],
                "padding": convolution.padding[0],
                "scales": scales.int().tolist(),
                "biases": (convolution.bias * scales * ACTIVATION_SCALE).round().int().tolist(),
                "weights": weights.round().int().flatten().tolist(),
            }
        )
        activations = sums.relu()
    return layers


def main():
    output_path, batch_count, *shard_paths = sys.argv[1:]
    torch.manual_seed(SEED)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    generator = numpy.random.default_rng(SEED)
    records = numpy.concatenate([numpy.fromfile(path, RECORD_TYPE) for path in shard_paths])
    network = create_network()
    train_network(network, records, generator, int(batch_count))
    calibration_pixels, _ = sample_batch(records, generator, 2000)
    with open(output_path, "w") as output_file:
        json.dump(quantize_network(network, calibration_pixels), output_file, separators=(",", ":"))


if __name__ == "__main__":
    main()
