@import './fonts.css';

body {
  background: var(--page);
}
.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 1.125rem/1 Ionicons;
}
.tag {
  display: inline-block;
  margin-block: 2px;
  margin-inline-end: 4px;
  padding: 1px 10px;
  border: 1px solid;
  border-radius: var(--radius-full);
  font-size: 0.75rem;
  font-weight: 600;
}
.notice {
  padding: 12px 14px;
  border: 1px solid;
  border-radius: var(--radius-field);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}
.photo {
  display: block;
  align-self: start;
  max-width: 100%;
  object-fit: contain;
  border-radius: var(--radius-field);
}
.on-navy {
  background: var(--navy);
  color: var(--onDark);
  border: 0;
}
.on-navy.mantine-AppShell-navbar {
  overflow-y: auto;
}
.nav-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 36px;
  padding-inline: 12px;
  border-radius: var(--radius-field);
  color: var(--mutedOnDark);
  font-size: 0.875rem;
  text-decoration: none;
}
.nav-link:hover {
  background: var(--raisedOnDark);
}
.nav-link[aria-current] {
  background: var(--hero);
  color: var(--onDark);
  font-weight: 600;
}
.on-navy :is(a, button):focus-visible {
  outline: 2px solid var(--action);
}
.count {
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  font-size: 0.875rem;
  text-align: start;
}
.count strong {
  display: block;
  font-size: 1.625rem;
  line-height: 1.2;
}
.count:hover {
  border-color: var(--action);
}
.count[aria-pressed='true'] {
  border-color: var(--hero);
  background: var(--hero);
  color: var(--onDark);
}
.table-card {
  overflow-x: auto;
}
.table-card th {
  height: 44px;
  color: var(--mutedOnTint);
  font-size: 0.75rem;
  font-weight: 600;
}
.table-card td {
  height: 48px;
  max-width: 22rem;
  overflow-wrap: break-word;
}
.table-card .row-name {
  min-width: 44px;
  max-width: 100%;
  min-height: 40px;
  font-size: inherit;
  font-weight: 600;
  text-align: start;
}
.mantine-Drawer-title {
  font-size: 1.25rem;
  font-weight: 700;
  overflow-wrap: anywhere;
}
.mantine-Drawer-content .form-actions {
  position: sticky;
  bottom: 0;
  z-index: 3;
  padding-block: 10px;
  background: var(--card);
}
.mantine-Drawer-content {
  /* A focused field stays clear of the title and the buttons. */
  scroll-padding-block: 80px 100px;
  border-radius: 0;
}
.mantine-InputWrapper-label,
.mantine-Switch-label {
  font-size: 0.875rem;
  font-weight: 600;
}
.mantine-InputWrapper-description,
.mantine-Switch-description {
  font-size: 0.75rem;
  line-height: 1.4;
}
.mantine-Button-root {
  min-height: 44px;
}

@media (pointer: coarse) {
  .nav-link,
  .table-card .row-name {
    min-height: 44px;
  }
}

@media (width < 48em) {
  .table-card thead,
  .table-card td:empty {
    display: none;
  }
  .table-card :is(table, tbody) {
    display: block;
  }
  .table-card tbody tr {
    display: grid;
    grid-template-columns: 1fr 1fr;
    padding-block: 6px;
  }
  .table-card td {
    height: auto;
    min-width: 0;
  }
  .table-card td:first-child {
    grid-column: 1 / -1;
    font-weight: 600;
  }
  .table-card td:not(:first-child)::before {
    content: attr(data-heading);
    display: block;
    color: var(--mutedOnTint);
    font-size: 0.75rem;
  }
}
