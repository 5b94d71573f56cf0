#!/bin/bash
# Xcode build phase: downloads the speech model once, verifies its checksum and copies it into the
# app. A failure stops every configuration except Debug.
set -euo pipefail

cd "$SRCROOT/.."
if "$NODE_BINARY" --import tsx scripts/speechModel/index.ts; then
  cp .cache/speechModel/*.bin "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
elif [ "$CONFIGURATION" = Debug ]; then
  echo "warning: The speech model is unavailable, so transcription fails in this build."
else
  echo "error: The speech model is unavailable, and a $CONFIGURATION build requires it."
  exit 1
fi
