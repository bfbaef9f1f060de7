html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

:where(:focus-visible) {
  outline: 2px solid var(--focus-colour);
  outline-offset: 1px;
}

/* Fields draw their own focus. */
input,
textarea {
  outline: none;
}
