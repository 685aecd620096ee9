// React's development build captures a stack for each element. Jest raises V8's limit to 100 frames.
Error.stackTraceLimit = 10;
