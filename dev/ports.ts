export const API_PORT = 8000;
export const STAND_IN_PORT = 8001;
