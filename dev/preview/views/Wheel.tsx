import {
  type KeyboardEvent,
  type ReactElement,
  useLayoutEffect,
  useRef,
} from 'react';

/** Equals the height of `.wheel button`. */
const ROW_HEIGHT = 36;
const KEY_STEPS: Record<string, number> = {ArrowUp: -1, ArrowDown: 1};

interface WheelProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function Wheel({
  label,
  options,
  selectedIndex,
  onSelect,
}: WheelProps): ReactElement {
  const listRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    listRef.current?.scrollTo({top: selectedIndex * ROW_HEIGHT});
  }, [selectedIndex]);

  function handleKeyDown(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (step && options[selectedIndex + step]) {
      event.preventDefault();
      onSelect(selectedIndex + step);
    }
  }

  return (
    <div
      ref={listRef}
      className="wheel"
      role="listbox"
      aria-label={label}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      onScrollEnd={({currentTarget}) =>
        onSelect(Math.round(currentTarget.scrollTop / ROW_HEIGHT))
      }>
      {options.map((option, index) => (
        <button
          key={option}
          role="option"
          tabIndex={-1}
          aria-selected={index === selectedIndex}
          onClick={() => onSelect(index)}>
          {option}
        </button>
      ))}
    </div>
  );
}
