#!/usr/bin/env bash
# Makes the three sounds that iOS plays for an alert while the app is not running.
# Needs Debian's festival, festvox-us-slt-hts and sox. The voice is Carnegie Mellon University's
# "CMU US SLT ARCTIC HTS", whose licence permits use for any purpose.
set -euo pipefail
cd "$(dirname "$0")/../assets/sounds"

record() {
  # The lead-in gives a sleeping speaker time to wake before the first word.
  echo "$2" | text2wave -eval '(voice_cmu_us_slt_arctic_hts)' -o "$1.raw.wav"
  sox -R "$1.raw.wav" -c 1 -b 16 -e signed-integer "$1.wav" gain -n -1 pad 0.3 0.2
  rm "$1.raw.wav"
}

# A recording cannot name the paper, so no candidate must take it to mean their own.
record m30 'One exam has thirty minutes remaining.'
record m5 'One exam has five minutes remaining.'
record end 'One exam has reached its finishing time.'
