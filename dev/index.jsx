import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { createRuntime } from '../src/createRuntime';
import PreviewFrame from './components/PreviewFrame';
import { createPreviewServices } from './services/createPreviewServices';

const options = Object.fromEntries(new URLSearchParams(location.search));
const services = createPreviewServices(options);

window.previewServices = services;
document.documentElement.style.fontSize = `${16 * (options.fontScale ?? 1)}px`;

createRoot(document.getElementById('root')).render(
  <PreviewFrame options={options} services={services}>
    <App runtime={createRuntime(services)} />
  </PreviewFrame>,
);
