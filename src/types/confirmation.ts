export interface ConfirmedAction {
  requestConfirmation: () => void;
  /** Props for `ConfirmSheet`. */
  sheet: { isVisible: boolean; isPending: boolean; onConfirm: () => void; onClose: () => void };
}
