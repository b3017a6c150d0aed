# Writes one "start<TAB>end<TAB>label" row, in seconds, per interval of the aligned word tier.
form Align words
    sentence inputPath
    sentence outputPath
    positive sampleRate
    text transcript
endform

wordTier = 3

# With Praat's defaults (-35 dB, 0.1 s of speech), short opening syllables count as silence.
silenceThresholdDb = -60
minSilenceSeconds = 0.1
minSpeechSeconds = 0.02

# A fixed seed keeps the output reproducible.
random_initializeWithSeedUnsafelyButPredictably: 1
Text writing preferences: "UTF-8"

sound = Read Sound from raw 16-bit Little Endian file: inputPath$
Override sampling frequency: sampleRate
textGrid = To TextGrid: "line", ""
Set interval text: 1, 1, transcript$
synthesizer = Create SpeechSynthesizer: "French (France)", "Male1"
Speech output settings: sampleRate, 0.01, 1, 1, 175, "IPA"

selectObject: synthesizer, sound, textGrid
To TextGrid (align): 1, 1, 1, silenceThresholdDb, minSilenceSeconds, minSpeechSeconds

intervalCount = Get number of intervals: wordTier
for interval to intervalCount
    startTime = Get start time of interval: wordTier, interval
    endTime = Get end time of interval: wordTier, interval
    label$ = Get label of interval: wordTier, interval
    appendFileLine: outputPath$, startTime, tab$, endTime, tab$, label$
endfor
