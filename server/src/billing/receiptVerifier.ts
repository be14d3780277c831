export interface VerifiedPurchase {
  /** Identifies one paid period: a renewal has a new id. */
  transactionId: string;
  productId: string;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to null when the store does not recognize `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
