.section {
  display: grid;
  grid-template-columns: 100%;
  gap: 6px;
  padding: 12px 16px 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}

.section h2 {
  margin-bottom: 2px;
  color: var(--text-secondary);
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}

.actions {
  display: flex;
  align-items: center;
  gap: 6px;
}

.actions button,
.section select {
  height: 32px;
  padding: 0 10px;
  border-radius: 10px;
  background: var(--control);
  font-size: 13px;
  white-space: nowrap;
}

.actions > * {
  flex: auto;
  min-width: 0;
}

.actions select {
  flex: 1 1 70%;
}

.section option {
  background: #1e2746;
}

.actions button:hover:enabled,
.entry:hover:enabled {
  filter: brightness(1.15);
}

.actions .primary {
  background: var(--accent);
  color: #2b1d3f;
  font-family: Figtree-SemiBold, sans-serif;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: var(--control);
}

.segments button {
  min-width: 42px;
  height: 24px;
  padding: 0 9px;
  border-radius: 7px;
  color: var(--text-secondary);
  font-size: 13px;
}

.segments [aria-pressed='true'] {
  background: #fff;
  color: #123c54;
}

.clock {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.clock time {
  font:
    32px/1 Figtree-Light,
    sans-serif;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.note,
.entry :is(p, span) {
  color: var(--text-secondary);
  font-size: 13px;
}

.entry {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--control);
  text-align: left;
}

.entry p {
  grid-column: 1 / -1;
}

.mail {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: #141a36;
}

.mail::backdrop {
  background: rgb(0 0 0 / 60%);
}

.mail button {
  flex: none;
}

.mail iframe {
  width: min(560px, 80vw);
  height: min(560px, 70vh);
  margin-top: 12px;
  border: 0;
  border-radius: 12px;
}
