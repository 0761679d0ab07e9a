/** Such as "http://192.168.1.20:8787", with no slash at the end. */
export type BackendAddress = string;
