import { Group } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

/** Chooses one of `options` (`[{ value, label, description?, icon?, tone? }]`), then closes. */
export function OptionSheet({ options, value, onChange, ...props }) {
	function handleSelect(option) {
		props.onClose();
		onChange(option.value);
	}

	return (
		<Sheet {...props}>
			<Group>
				{options.map((option) => (
					<Row
						key={String(option.value)}
						role="radio"
						aria-checked={option.value === value}
						title={option.label}
						subtitle={option.description}
						icon={option.icon}
						tone={option.tone}
						isHighlighted={option.value === value}
						trailing={option.value === value && <Icon name="checkmark" color="accent" />}
						onPress={() => handleSelect(option)}
					/>
				))}
			</Group>
		</Sheet>
	);
}

/**
 * A menu that closes and then runs one of `actions`:
 * `[{ label, description?, icon?, tone?, isDestructive?, onPress }]`. Falsy entries are skipped.
 */
export function ActionSheet({ actions, ...props }) {
	function handleSelect(action) {
		props.onClose();
		action.onPress();
	}

	return (
		<Sheet {...props}>
			<Group>
				{actions.filter(Boolean).map((action) => (
					<Row
						key={action.label}
						title={action.label}
						titleColor={action.isDestructive ? "error" : "text"}
						subtitle={action.description}
						icon={action.icon}
						tone={action.isDestructive ? "error" : action.tone}
						onPress={() => handleSelect(action)}
					/>
				))}
			</Group>
		</Sheet>
	);
}
