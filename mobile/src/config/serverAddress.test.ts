test.each([
  ['http://192.168.1.20:8081/mobile/index.bundle?platform=ios&dev=true', 'http://192.168.1.20:8080'],
  ['http://10.0.2.2:8081/.expo/.virtual-metro-entry.bundle', 'http://10.0.2.2:8080'],
])('a development bundle from %s calls %s', (scriptURL, server) => {
  jest.resetModules();
  process.env.EXPO_PUBLIC_API_URL = '';
  jest
    .spyOn(jest.requireActual('react-native').NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });
  expect(jest.requireActual('./serverAddress').SERVER_URL).toBe(server);
});
