/*
 * Command-line access to the system's libltc, the reference for LTC tests and benchmarks.
 * Samples are native-endian 32-bit floats on standard input or output.
 *
 *   encode      SAMPLE_RATE FPS FRAME_COUNT TIMECODE USER_BITS   writes samples at full scale
 *   time-encode SAMPLE_RATE FPS FRAME_COUNT TIMECODE USER_BITS   prints the duration in ms
 *   decode      SAMPLE_RATE FPS                                  prints one JSON object per frame
 *   time-decode SAMPLE_RATE FPS                                  prints the duration in ms
 */
#include <ltc.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <time.h>

#define BLOCK_LENGTH 4096
#define QUEUE_LENGTH 32

static double get_time_ms(void) {
  struct timespec time;
  clock_gettime(CLOCK_MONOTONIC, &time);
  return time.tv_sec * 1e3 + time.tv_nsec / 1e6;
}

static enum LTC_TV_STANDARD get_standard(double fps) {
  return fps < 24.5 ? LTC_TV_FILM_24 : fps < 27.5 ? LTC_TV_625_50 : LTC_TV_525_60;
}

/* A timed run covers libltc's own 8-bit rendering only, without the conversion to floats. */
static int encode_frames(double sample_rate, double fps, char **arguments, bool is_timed) {
  SMPTETimecode timecode = {0};
  char separator;
  if (sscanf(arguments[1], "%hhu:%hhu:%hhu%c%hhu", &timecode.hours, &timecode.mins, &timecode.secs,
             &separator, &timecode.frame) != 5) {
    fprintf(stderr, "TIMECODE must be HH:MM:SS:FF or HH:MM:SS;FF, received %s\n", arguments[1]);
    return EXIT_FAILURE;
  }
  LTCEncoder *encoder = ltc_encoder_create(sample_rate, fps, get_standard(fps), 0);
  LTCFrame frame;
  ltc_encoder_set_volume(encoder, 0);
  ltc_encoder_set_user_bits(encoder, strtoul(arguments[2], NULL, 16));
  ltc_encoder_get_frame(encoder, &frame);
  frame.dfbit = separator == ';';
  ltc_encoder_set_frame(encoder, &frame);
  ltc_encoder_set_timecode(encoder, &timecode);

  double start_ms = get_time_ms();
  for (long frame_count = atol(arguments[0]); frame_count > 0; frame_count--) {
    ltcsnd_sample_t *buffer;
    ltc_encoder_encode_frame(encoder);
    int sample_count = ltc_encoder_get_bufferptr(encoder, &buffer, 1);
    for (int index = 0; !is_timed && index < sample_count; index++) {
      float sample = (buffer[index] - 128) / 127.0f;
      fwrite(&sample, sizeof sample, 1, stdout);
    }
    ltc_encoder_inc_timecode(encoder);
  }
  if (is_timed) {
    printf("%f\n", get_time_ms() - start_ms);
  }
  ltc_encoder_free(encoder);
  return EXIT_SUCCESS;
}

static void print_frame(LTCFrameExt *frame, double fps) {
  SMPTETimecode timecode;
  ltc_frame_to_time(&timecode, &frame->ltc, 0);
  LTCFrame corrected_frame = frame->ltc;
  ltc_frame_set_parity(&corrected_frame, get_standard(fps));
  bool has_valid_parity = memcmp(&corrected_frame, &frame->ltc, LTC_FRAME_BIT_COUNT / 8) == 0;
  printf("{\"timecode\":\"%02d:%02d:%02d%c%02d\",\"userBits\":\"%08lX\",\"startSampleIndex\":%lld,"
         "\"colorFrameFlag\":%d,\"binaryGroupFlags\":%d,\"hasValidParity\":%s,\"isReversed\":%s}\n",
         timecode.hours, timecode.mins, timecode.secs, frame->ltc.dfbit ? ';' : ':', timecode.frame,
         ltc_frame_get_user_bits(&frame->ltc), frame->off_start, frame->ltc.col_frame,
         ltc_frame_parse_bcg_flags(&frame->ltc, get_standard(fps)),
         has_valid_parity ? "true" : "false", frame->reverse ? "true" : "false");
}

/* A timed run excludes reading standard input. */
static int decode_frames(double sample_rate, double fps, bool is_timed) {
  LTCDecoder *decoder = ltc_decoder_create((int)(sample_rate / fps), QUEUE_LENGTH);
  float block[BLOCK_LENGTH];
  double duration_ms = 0;
  ltc_off_t position = 0;
  size_t sample_count;
  while ((sample_count = fread(block, sizeof *block, BLOCK_LENGTH, stdin)) > 0) {
    LTCFrameExt frame;
    double start_ms = get_time_ms();
    ltc_decoder_write_float(decoder, block, sample_count, position);
    while (ltc_decoder_read(decoder, &frame)) {
      if (!is_timed) {
        print_frame(&frame, fps);
      }
    }
    duration_ms += get_time_ms() - start_ms;
    position += sample_count;
  }
  if (is_timed) {
    printf("%f\n", duration_ms);
  }
  ltc_decoder_free(decoder);
  return EXIT_SUCCESS;
}

int main(int argc, char **argv) {
  if (argc >= 4) {
    bool is_timed = strncmp(argv[1], "time-", 5) == 0;
    const char *operation = argv[1] + (is_timed ? 5 : 0);
    if (argc == 7 && strcmp(operation, "encode") == 0) {
      return encode_frames(atof(argv[2]), atof(argv[3]), argv + 4, is_timed);
    }
    if (argc == 4 && strcmp(operation, "decode") == 0) {
      return decode_frames(atof(argv[2]), atof(argv[3]), is_timed);
    }
  }
  fprintf(stderr, "usage: %s [time-]decode|[time-]encode SAMPLE_RATE FPS "
                  "[FRAME_COUNT TIMECODE USER_BITS]\n", argv[0]);
  return EXIT_FAILURE;
}
