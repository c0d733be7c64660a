/** React's development build takes a stack trace and reads the clock for each element. */

// Jest asks for 100 frames. jest-expo needs the first few, to find the mock of a native module.
Error.stackTraceLimit = 6;

// The preset's clock is a mock, which remembers every call.
performance.now = Date.now;
