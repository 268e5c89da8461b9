import { fireEvent, screen } from '@testing-library/react-native';

import { pickDateOrTime, selectOption } from '@/test/pickers';
import { renderComponent } from '@/test/renderComponent';

import { DateField } from './DateField';
import { DateSwitcher } from './DateSwitcher';
import { Select } from './Select';
import { Sheet } from './Sheet';
import { TimeField } from './TimeField';

describe('Select', () => {
  it('lets the first option be chosen while no value is set', async () => {
    const onChange = jest.fn();
    renderComponent(
      <Select label="Method" options={[{ value: 'cash', label: 'Cash' }]} value={null} onChange={onChange} />,
    );

    await selectOption('Method', 'Cash');

    expect(onChange).toHaveBeenCalledWith('cash');
  });

  it('reports null for the option that clears a filter', async () => {
    const onChange = jest.fn();
    const options = [
      { value: null, label: 'All' },
      { value: '중동', label: '중동' },
    ];
    renderComponent(<Select variant="chip" label="Region" options={options} value="중동" onChange={onChange} />);

    await selectOption('Region', 'All');

    expect(onChange).toHaveBeenCalledWith(null);
  });
});

describe('DateField', () => {
  it('reports the picked calendar date', async () => {
    const onChange = jest.fn();
    renderComponent(<DateField label="From" value="2026-03-01" onChange={onChange} />);

    await pickDateOrTime('From', '2026-02-28');

    expect(onChange).toHaveBeenCalledWith('2026-02-28');
  });
});

describe('TimeField', () => {
  it('reports the picked time from inside a Sheet', async () => {
    const onChange = jest.fn();
    renderComponent(
      <Sheet title="Menu" onClose={jest.fn()}>
        <TimeField label="Cutoff" value={null} onChange={onChange} />
      </Sheet>,
    );
    await screen.findByRole('button', { name: 'Cutoff' });

    await pickDateOrTime('Cutoff', '20:30');

    expect(onChange).toHaveBeenCalledWith('20:30');
  });
});

describe('DateSwitcher', () => {
  it('steps across the end of a year', () => {
    const onChange = jest.fn();
    renderComponent(<DateSwitcher value="2025-12-31" onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Next day' }));

    expect(onChange).toHaveBeenCalledWith('2026-01-01');
  });
});
