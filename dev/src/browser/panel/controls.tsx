import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Entry({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail?: ReactNode }>): ReactElement {
  return (
    <div className="entry">
      <div>
        {title}
        {detail && <p>{detail}</p>}
      </div>
      {children}
    </div>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="entry">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function CopyButton({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <button
      className={isCopied ? 'copied' : undefined}
      title={isCopied ? 'Copied' : 'Copy'}
      onClick={() => void navigator.clipboard.writeText(text).then(() => setIsCopied(true))}
      onBlur={() => setIsCopied(false)}
    >
      {text}
    </button>
  );
}
