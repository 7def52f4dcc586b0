export type CodeRemedy = 'retype' | 'resend' | 'retry';

/** What `useCodeStep` gives `CodeForm`. */
export interface CodeStep {
  email: string;
  code: string;
  error: { message: string; remedy: CodeRemedy } | null;
  isVerifying: boolean;
  isResending: boolean;
  resendWaitSeconds: number;
  onChangeCode: (text: string) => void;
  onRetry: () => void;
  onResend: () => void;
}
