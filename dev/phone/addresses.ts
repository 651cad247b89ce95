// Where `npm run dev` listens. Android reaches it through `adb reverse`.

const ORIGIN = 'http://localhost:8080';

export const API_URL = `${ORIGIN}/api`;
export const SIM_URL = `${ORIGIN}/sim`;
