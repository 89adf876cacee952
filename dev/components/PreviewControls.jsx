import { Fragment } from 'react';

// Each link toggles one query parameter: [label, name, value].
const LINK_GROUPS = {
  'Preview data': [
    ['Six sample weeks', 'scenario', 'sample'],
    ['Ten years', 'scenario', 'large'],
    ['Long text', 'scenario', 'longText'],
  ],
  'Device state': [
    ['Permission denied', 'notifications', 'denied'],
    ['Storage full', 'storage', 'failing'],
    ['No passcode', 'security', 'none'],
    ['200% text', 'fontScale', '2'],
  ],
};

function getToggleUrl(options, name, value) {
  const query = new URLSearchParams(options);
  if (options[name] === value) {
    query.delete(name);
  } else {
    query.set(name, value);
  }
  return `?${query}`;
}

const PreviewControls = ({ options }) => (
  <nav className="controls" aria-label="Preview options">
    {Object.entries(LINK_GROUPS).map(([title, links]) => (
      <Fragment key={title}>
        <h2>{title}</h2>
        {links.map(([label, name, value]) => (
          <a
            key={label}
            href={getToggleUrl(options, name, value)}
            aria-current={options[name] === value}
          >
            {label}
          </a>
        ))}
      </Fragment>
    ))}
  </nav>
);

export default PreviewControls;
