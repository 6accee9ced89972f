import { concurrently } from 'concurrently';

// Expo reads Ctrl+C itself and exits with 0, which stops the server too. A server that fails to
// start leaves the app running.
const { result } = concurrently(
  [
    { name: 'app', command: 'expo start dev' },
    { name: 'server', command: 'poetry -C server run python -m dev' },
  ],
  { raw: true, killOthersOn: ['success'], successCondition: 'command-app' },
);

result.catch(() => {
  process.exitCode = 1;
});
