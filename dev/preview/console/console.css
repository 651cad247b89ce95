/* The simulation's console. */

.console {
  flex: 0 1 640px;
  max-height: 100%;
  overflow-y: auto;
  font-size: 13px;
  line-height: 1.4;
  header {
    display: flex;
    align-items: center;
    gap: 16px;
  }
  h1,
  h2,
  strong {
    margin: 0;
    color: var(--ink);
    font: inherit;
    font-family: Inter-SemiBold, sans-serif;
  }
  h1 {
    flex: 1;
    font-size: 20px;
  }
  h2 {
    font-size: 15px;
  }
  p {
    margin: 0;
    color: var(--quiet);
  }
  a {
    color: var(--accent);
  }
  .complaint {
    margin-top: 8px;
    color: var(--alarm);
  }
  .panels {
    columns: 290px;
    gap: 12px;
    margin-top: 12px;
  }
  section {
    display: grid;
    gap: 8px;
    margin-bottom: 12px;
    padding: 14px 16px;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--page);
    break-inside: avoid;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 24px;
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    button {
      flex: auto;
    }
  }
  button,
  select {
    padding: 7px 10px;
    border: 0;
    border-radius: 8px;
    background: var(--inset);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  header button {
    background: var(--page);
  }
  button:hover {
    color: var(--accent);
  }
  select {
    width: 170px;
  }
  article {
    padding-top: 8px;
    border-top: 1px solid var(--line);
  }
}

@media (width < 760px) {
  .console {
    display: none;
  }
}
