import { Component } from "react";
import { ErrorState, Screen } from "../components/ui";
import { i18n } from "../src/i18n";

/** Replaces `children` that fail to render with an error screen, instead of closing the app. */
export default class ErrorBoundary extends Component {
	state = { error: null };

	static getDerivedStateFromError(error) {
		return { error };
	}

	render() {
		if (!this.state.error) {
			return this.props.children;
		}
		return (
			<Screen>
				<ErrorState
					title={i18n.t("states.crashTitle")}
					error={this.state.error}
					onRetry={() => this.setState({ error: null })}
				/>
			</Screen>
		);
	}
}
