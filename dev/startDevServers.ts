import { concurrently } from 'concurrently';

const STORE_PORT = process.env.STORE_PORT ?? '8090';
const APP_PORT = process.env.PORT ?? '8081';

console.log(`Wubsmith: http://localhost:${APP_PORT}`);

// The packs build in the background and appear in the store as they finish.
const { result } = concurrently([
  {
    name: 'app',
    command: `expo start dev --web --localhost --port ${APP_PORT}`,
    env: {
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_PUBLIC_STORE_URL: `http://127.0.0.1:${STORE_PORT}`,
    },
  },
  {
    name: 'store',
    command: 'npm run --silent store',
    env: { PORT: STORE_PORT, HOST: '127.0.0.1' },
  },
  { name: 'packs', command: 'npm run --silent store:build' },
]);

// Each command prints its own failure.
result.catch(() => {
  process.exitCode = 1;
});
