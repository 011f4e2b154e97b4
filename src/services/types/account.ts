export interface Account {
  signOut(): Promise<void>;
}

export interface Billing {
  restore(): Promise<unknown>;
}
