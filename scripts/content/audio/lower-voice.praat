# Derives the narrator's male voice from Pico's only French voice, at the same duration.
form Lower voice
    sentence inputPath
    sentence outputPath
    positive sampleRate
endform

formantRatio = 0.86
medianPitchHz = 115

# Resynthesis draws random numbers; a fixed seed makes the output reproducible.
random_initializeWithSeedUnsafelyButPredictably: 1

Read Sound from raw 16-bit Little Endian file: inputPath$
Override sampling frequency: sampleRate
Change gender: 75, 500, formantRatio, medianPitchHz, 1.0, 1.0
Scale peak: 0.7
Save as raw 16-bit little-endian file: outputPath$
